import { PlaybackNotificationManager as notification } from 'react-native-audio-api'
import { absolutePath } from '../files'

const COMMANDS = {
  playbackNotificationPlay: 'play',
  playbackNotificationPause: 'pause',
  playbackNotificationStop: 'pause',
  playbackNotificationSkipBackward: 'skipBack',
  playbackNotificationSkipForward: 'skipForward',
  playbackNotificationPreviousTrack: 'previousPin',
  playbackNotificationNextTrack: 'nextPin'
}

const CONTROLS = ['play', 'pause', 'skipBackward', 'skipForward', 'previousTrack', 'nextTrack', 'seekTo']

let wanted = null
let shown = null
let updating = Promise.resolve()

export function listen (listener, onDismissed) {
  for (const [name, command] of Object.entries(COMMANDS)) notification.addEventListener(name, () => listener({ type: 'remote', command }))
  notification.addEventListener('playbackNotificationSeekTo', ({ value }) => listener({ type: 'remote', command: 'seek', positionMs: Math.round(value * 1000) }))
  notification.addEventListener('playbackNotificationDismissed', onDismissed)
}

async function catchUp () {
  const next = wanted
  if (next === shown) return
  // Only hiding takes a picture away. iOS rejects a hide before the first show.
  if (shown && (!next || (shown.imageUri && !next.imageUri))) {
    shown = null
    await notification.hide()
  }
  if (!next) return
  const before = shown
  const { title, imageUri, durationMs, playing, speed, positionMs } = shown = next
  await notification.show({
    title,
    duration: durationMs / 1000,
    elapsedTime: positionMs / 1000,
    state: playing ? 'playing' : 'paused',
    // iOS knows a pause only by this.
    speed: playing ? speed : 0,
    ...imageUri && imageUri !== before?.imageUri && { artwork: { uri: absolutePath(imageUri) } }
  })
  // Android starts with no buttons, also after each hide.
  if (!before) for (const control of CONTROLS) await notification.enableControl(control, true)
}

// iOS runs these calls on any thread, so they go one at a time. A failure here must not stop the sound.
function update (next) {
  wanted = next
  updating = updating.then(catchUp).catch(console.warn)
  return updating
}

export const show = (details, state) => update({ ...details, ...state })

export const hide = () => update(null)
