import { createAction } from '@reduxjs/toolkit'

/** `{ records, settings }`, with `records.folder`, `.recording`, `.deletion`, `.upload` and `.removal` by id. */
export const libraryLoaded = createAction('persistence/libraryLoaded')

/** A list of `{ recordingId, pins, drafts }`. */
export const notesLoaded = createAction('persistence/notesLoaded')

export const storageFailed = createAction('persistence/storageFailed')

/** How many more values could not be read. */
export const damageFound = createAction('persistence/damageFound')
