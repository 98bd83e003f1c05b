import { getContext, select, takeEvery } from 'redux-saga/effects'
import { recordingChanged } from '@core/recordings'
import { selectOpenRecording } from './selectors'
import { playbackChanged } from './slice'

function * describe () {
  const { speaker } = yield getContext('device')
  const recording = yield select(selectOpenRecording)
  if (!recording) return
  const { title, imageUri, durationMs } = recording
  speaker.showControls({ title, imageUri, durationMs })
}

const changesLook = action => recordingChanged.match(action) && ('title' in action.payload || 'imageUri' in action.payload)
const isLoaded = action => playbackChanged.match(action) && action.payload.status === 'ready'

/** The lock screen follows the open recording's title and image. */
export function * keepControlsCurrent () {
  yield takeEvery([isLoaded, changesLook], describe)
}
