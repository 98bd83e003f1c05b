import { playerOpened, selectPlayback } from '@core/playback'
import { createDisk, launchApp } from './app'
import { createFiles } from './devices/files'
import { storedRecording, storedValues } from './records'

export const THREE_HOURS_MS = 3 * 60 * 60 * 1000

/**
 * Launches on a library with a three-hour 'lecture' and a one-minute 'talk', or with `recordings`. Their files hold no PCM,
 * unless `files` gives the bytes by path. `pins` maps the lecture's pin ids to their offsets, or to their fields.
 */
export async function launchPlayer ({ recordings = [{ id: 'lecture', durationMs: THREE_HOURS_MS }, { id: 'talk' }], pins = {}, files = {}, settings, ...options } = {}) {
  const disk = createDisk()
  disk.values = storedValues({
    settings,
    recordings,
    pins: Object.entries(pins).map(([id, pin]) => ({ id, recordingId: 'lecture', ...typeof pin === 'number' ? { offsetMs: pin } : pin }))
  })
  const placeholders = Object.fromEntries(recordings.map(recording => [storedRecording(recording).fileUri, new Uint8Array(16)]))
  for (const [path, bytes] of Object.entries({ ...placeholders, ...files })) await createFiles(disk).write(path, bytes)
  return launchApp({ disk, ...options })
}

/** Opens the Player, and waits until its audio has loaded or failed to. */
export async function openPlayer (app, recordingId = 'lecture', pinId) {
  app.dispatch(playerOpened({ recordingId, pinId }))
  await app.until(state => selectPlayback(state).status !== 'loading')
  await app.settle()
  return app
}
