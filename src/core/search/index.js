export { searchSagas } from './sagas'
export { needleOf, selectMatches, selectNoteHit, selectNotesPending } from './selectors'
