export { notesSagas } from './sagas'
export { selectCanUndo, selectDraft, selectEditor, selectNoteText, selectShownStrokes } from './selectors'
export {
  MOST_NOTE_LENGTH, noteClosed, noteDiscarded, noteMoved, noteOpened, noteSaveRequested, notesReducer, strokesChanged, strokesUndone,
  textTyped
} from './slice'
