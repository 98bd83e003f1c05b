import { createSlice, nanoid, original } from '@reduxjs/toolkit'
import { notesLoaded } from '@core/persistence'
import { pinRemoved } from '@core/pins'
import { itemsRemoved } from '@core/recordings'

export const MOST_NOTE_LENGTH = 2000

/** What the canvas shows. Null while the stored strokes load, or if they cannot be read. */
export const shownStrokes = ({ drafts, editor }) => editor && (drafts[editor.pinId]?.strokes ?? editor.storedStrokes)

// A draft holds what has been edited and not yet saved. A field that is null is as the pin has it.
function edit (state, changes) {
  if (!state.editor) return
  const { draftId: id, pinId, recordingId } = state.editor
  state.drafts[pinId] ??= { id, pinId, recordingId, text: null, strokes: null, offsetMs: null }
  Object.assign(state.drafts[pinId], changes)
  state.editor.problem = null
}

const slice = createSlice({
  name: 'notes',
  initialState: { drafts: {}, editor: null },
  reducers: {
    /** `{ recordingId, pinId }`. A note that was open is saved. */
    noteOpened: {
      prepare: ({ recordingId, pinId }) => ({ payload: { recordingId, pinId, draftId: nanoid() } }),
      reducer (state, { payload }) {
        if (state.editor?.pinId === payload.pinId) return
        state.editor = { ...payload, storedStrokes: null, drawingDamaged: false, history: [], saving: false, problem: null }
      }
    },
    strokesLoaded (state, { payload: { pinId, strokes } }) {
      if (state.editor?.pinId === pinId) Object.assign(state.editor, { storedStrokes: strokes, drawingDamaged: !strokes })
    },
    textTyped: (state, { payload: text }) => edit(state, { text }),
    noteMoved: (state, { payload: offsetMs }) => edit(state, { offsetMs }),

    /** The whole drawing after a pen stroke, an erasure or Clear: one step of Undo. */
    strokesChanged (state, { payload: strokes }) {
      const before = shownStrokes(original(state))
      if (!before) return
      state.editor.history.push(before)
      edit(state, { strokes })
    },
    /** Past the last step, takes back the stored strokes one by one. */
    strokesUndone (state) {
      const shown = shownStrokes(original(state))
      if (!shown) return
      edit(state, { strokes: original(state).editor.history.at(-1) ?? shown.slice(0, -1) })
      state.editor.history.pop()
    },

    /** Save, or dismissing the editor: it closes once the note is stored. */
    noteSaveRequested (state) {
      if (state.editor) Object.assign(state.editor, { saving: true, problem: null })
    },
    /** `problem` is null, or `{ key, values }` for the string that says why the editor stays open. */
    noteSaveEnded (state, { payload: { pinId, problem } }) {
      if (state.editor?.pinId !== pinId || !state.editor.saving) return
      if (problem) Object.assign(state.editor, { saving: false, problem })
      else state.editor = null
    },
    /** Closes the editor at once, and saves behind it. */
    noteClosed (state) {
      state.editor = null
    },
    noteDiscarded (state) {
      if (!state.editor || state.editor.saving) return
      delete state.drafts[state.editor.pinId]
      state.editor = null
    },
    /** A draft that was edited again while it was being saved stays. */
    draftSettled (state, { payload: draft }) {
      if (state.editor?.pinId === draft.pinId && draft.strokes) state.editor.storedStrokes = draft.strokes
      if (original(state).drafts[draft.pinId] === draft) delete state.drafts[draft.pinId]
    }
  },
  extraReducers: builder => builder
    .addCase(notesLoaded, (state, { payload }) => {
      for (const draft of payload.flatMap(({ drafts }) => drafts)) state.drafts[draft.pinId] = draft
    })
    .addCase(pinRemoved, (state, { payload: pin }) => {
      if (state.editor?.pinId === pin.id) state.editor = null
    })
    .addCase(itemsRemoved, (state, { payload: { recordings } }) => {
      const gone = new Set(recordings.map(({ id }) => id))
      if (gone.has(state.editor?.recordingId)) state.editor = null
      for (const draft of Object.values(state.drafts)) if (gone.has(draft.recordingId)) delete state.drafts[draft.pinId]
    })
})

export const {
  noteOpened, strokesLoaded, textTyped, noteMoved, strokesChanged, strokesUndone, noteSaveRequested, noteSaveEnded, noteClosed,
  noteDiscarded, draftSettled
} = slice.actions
export const notesReducer = slice.reducer
