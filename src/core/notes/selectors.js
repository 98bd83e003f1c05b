import { shownStrokes } from './slice'

export const selectEditor = state => state.notes.editor
export const selectDrafts = state => state.notes.drafts
export const selectDraft = (state, pinId) => state.notes.drafts[pinId]
export const selectShownStrokes = state => shownStrokes(state.notes)
export const selectCanUndo = state => Boolean(state.notes.editor?.history.length || shownStrokes(state.notes)?.length)

/** A pin's text as the user last left it, saved or not. */
export const selectNoteText = (state, pin) => state.notes.drafts[pin.id]?.text ?? pin.text
