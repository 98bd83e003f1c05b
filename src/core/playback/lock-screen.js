import { call, getContext, select, take } from 'redux-saga/effects'
import { recordingChanged } from '@core/recordings'
import { selectSettings, settingsChanged } from '@core/settings'
import { selectOpenRecording, selectPlayback } from './selectors'
import { playbackChanged, playbackClosed } from './slice'

function selectControls (state) {
  const { status, started } = selectPlayback(state)
  const recording = selectOpenRecording(state)
  if (!recording || !started || status !== 'ready') return null
  const { title, imageUri, durationMs } = recording
  return { title, imageUri, durationMs, skipSeconds: selectSettings(state).skipSeconds }
}

// Playback goes on without the picture, or without the controls.
async function show ({ files, speaker }, controls) {
  const imageUri = controls.imageUri && await files.uri(controls.imageUri).catch(() => null)
  try {
    await speaker.showControls({ ...controls, imageUri })
  } catch {}
}

/** The lock screen has controls from the first Play on, and follows the title, the image and the skip interval. */
export function * keepControlsCurrent () {
  const device = yield getContext('device')
  for (let shown = null; ;) {
    const controls = yield select(selectControls)
    if (JSON.stringify(controls) === JSON.stringify(shown)) {
      yield take([playbackChanged.match, playbackClosed.match, recordingChanged.match, settingsChanged.match])
    } else {
      shown = controls
      if (controls) yield call(show, device, controls)
    }
  }
}
