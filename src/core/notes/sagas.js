import { all, call, put, select, takeEvery, takeLatest } from 'redux-saga/effects'
import { noticeShown } from '@core/notices'
import { notesLoaded } from '@core/persistence'
import { readStrokes, selectPin } from '@core/pins'
import { inTurn } from '@core/recordings'
import { formatClock } from '@formats/clock'
import { saveDraft } from './saving'
import { selectDrafts, selectEditor } from './selectors'
import { draftSettled, noteClosed, noteOpened, noteSaveEnded, noteSaveRequested, strokesLoaded } from './slice'

function * loadStrokes ({ recordingId, pinId }) {
  const pin = yield select(selectPin, recordingId, pinId)
  if (pin) yield put(strokesLoaded({ pinId, strokes: yield call(readStrokes, pin) }))
}

function * saveOpenNote () {
  const editor = yield select(selectEditor)
  if (editor) yield put(noteSaveEnded({ pinId: editor.pinId, problem: yield call(saveDraft, editor) }))
}

function * saveBehind (draft) {
  if (!(yield call(saveDraft, draft))) return
  const pin = yield select(selectPin, draft.recordingId, draft.pinId)
  if (pin) yield put(noticeShown({ key: 'notes.keptAsDraft', values: { time: formatClock(pin.offsetMs) }, failure: true }))
}

function * watchEditor () {
  let open = null
  yield takeEvery([noteOpened.match, noteClosed.match], function * () {
    const left = open
    open = yield select(selectEditor)
    if (left && left.pinId !== open?.pinId && (yield select(selectDrafts))[left.pinId]) yield call(saveBehind, left)
  })
}

// What was being typed when the app died becomes its pin's note. A deleted pin's draft goes.
function * saveLeftDrafts ({ payload }) {
  yield all(payload.flatMap(({ pins, drafts, damaged }) => drafts.map(draft =>
    damaged || pins.some(pin => pin.id === draft.pinId) ? call(saveDraft, draft) : put(draftSettled(draft))
  )))
}

export const notesSagas = [
  function * () { yield takeLatest(noteOpened.match, ({ payload }) => inTurn(payload.recordingId, loadStrokes, payload)) },
  function * () { yield takeEvery(noteSaveRequested.match, saveOpenNote) },
  function * () { yield takeEvery(notesLoaded.match, saveLeftDrafts) },
  watchEditor
]
