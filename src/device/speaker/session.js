import { DeviceEventEmitter } from 'react-native'
import { AudioManager } from 'react-native-audio-api'

let claimed = false

/** Calls `onLost` for a call, another app taking the sound, or headphones being pulled. The system pauses nothing itself. */
export function listen (onLost) {
  AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && onLost())
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => reason === 'OldDeviceUnavailable' && onLost())
  DeviceEventEmitter.addListener('audioBecomingNoisy', onLost)
}

/** Takes Android's audio focus, and chooses the category that iOS activates when a context resumes. */
export function claim () {
  claimed = true
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' })
  AudioManager.observeAudioInterruptions('gain')
}

/** Lets other apps sound again. Without a claim it does nothing, since the session may be the microphone's. */
export async function giveUp () {
  if (!claimed) return
  claimed = false
  AudioManager.observeAudioInterruptions(false)
  // A session that iOS will not deactivate just stays active.
  await AudioManager.setAudioSessionActivity(false).catch(() => {})
}
