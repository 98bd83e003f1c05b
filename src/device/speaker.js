import * as lockScreen from './speaker/lock-screen'
import * as session from './speaker/session'
import { createTrack } from './speaker/track'

export { Host } from './speaker/decoded-source'

const POSITION_EVERY_MS = 100

let emit = () => {}
let track = null
let speed = 1
let details = null
// Whether the lock screen shows this track. Android's background service runs for as long as it does.
let onLockScreen = false
let ticker
let unloading = Promise.resolve()

/** After a seek, its target. */
export const positionMs = () => Math.round(track?.positionMs() ?? 0)

function updateControls () {
  if (details && onLockScreen) lockScreen.show(details, { playing: track.isPlaying(), speed, positionMs: positionMs() })
}

function hideControls () {
  onLockScreen = false
  return lockScreen.hide()
}

// Each report from the audio thread is passed on. The timer fills the gaps, except in Android's background.
function tellPosition () {
  clearTimeout(ticker)
  ticker = setTimeout(tellPosition, POSITION_EVERY_MS)
  emit({ type: 'position', positionMs: positionMs() })
}

function halt (event) {
  if (!track?.isPlaying()) return
  pause()
  emit(event)
}

/**
 * Call once. The events are `{ type: 'position', positionMs }`, `{ type: 'ended' }`, `{ type: 'paused' }` when the
 * system paused the sound, `{ type: 'failed', error }` and `{ type: 'remote', command, positionMs }`, which is only
 * reported: `command` is play, pause, skipBack, skipForward, previousPin, nextPin or seek.
 */
export function listen (listener) {
  emit = listener
  session.listen(() => halt({ type: 'paused' }))
  lockScreen.listen(listener, () => track?.isPlaying() || hideControls())
}

function unload () {
  clearTimeout(ticker)
  unloading = Promise.allSettled([unloading, track?.close(), hideControls()]).then(() => {})
  track = null
  return unloading
}

/** `layout` is from `readLayout`, or null for a compressed file. Resolves paused at 0, or as soon as it is superseded. */
export async function load ({ path, layout }) {
  unload()
  const mine = track = createTrack({
    path,
    layout,
    speed,
    onPosition: tellPosition,
    onEnded: () => halt({ type: 'ended' }),
    onFailed: error => halt({ type: 'failed', error }),
    // Android took the screens away, and the decoder with them. Play works again, from here, once they are back.
    onGone () {
      halt({ type: 'paused' })
      hideControls()
    }
  })
  try {
    await mine.open()
  } catch (error) {
    if (track !== mine) return
    unload()
    throw error
  }
}

/** Starts again from 0 at the end. Resolves also when a pause, load or release cuts it short. */
export async function play () {
  const mine = track
  if (!mine) return
  session.claim()
  try {
    await mine.play()
  } catch (error) {
    if (track !== mine || !mine.isPlaying()) return
    pause()
    throw error
  }
  if (track !== mine || !mine.isPlaying()) return
  onLockScreen = true
  updateControls()
}

export function pause () {
  clearTimeout(ticker)
  track?.pause()
  updateControls()
}

export function seek (targetMs) {
  track?.seek(targetMs)
  updateControls()
}

/** Keeps the pitch, and holds across loads. */
export function setSpeed (next) {
  speed = next
  track?.setSpeed(speed)
  updateControls()
}

/** `{ title, imageUri, durationMs }`, shown on the lock screen once playback has started. `imageUri` is a stored path or null. */
export function showControls (shown) {
  details = shown
  updateControls()
}

/** Resolves once every audio context is closed, the controls are hidden and the session is free for the microphone. */
export async function release () {
  details = null
  await unload()
  if (!track) await session.giveUp()
}
