import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

export const SAMPLE_MS = 3000

const TONE = `-f lavfi -i sine=frequency=440:sample_rate=44100:duration=${SAMPLE_MS / 1000}`
const PICTURE = `-f lavfi -i color=red:size=32x32:rate=5:duration=${SAMPLE_MS / 1000}`
const COVER = '-f lavfi -i nullsrc=size=700x700:rate=1:duration=1,format=gray,geq=random(1)*255'

const run = (command, line, file) => execFileSync(command, line.split(' ').map(word => word === 'FILE' ? file : word), { stdio: 'pipe' })
const ffmpeg = (options, inputs = TONE) => file => run('ffmpeg', `-v error ${inputs} ${options} FILE`, file)
const sox = options => file => run('sox', `-n ${options} FILE synth ${SAMPLE_MS / 1000} sine 440 gain -6`, file)
const written = bytes => file => fs.writeFileSync(file, bytes())

// Through a pipe, ffmpeg cannot go back to fill in a length.
const piped = options => written(() => run('ffmpeg', `-v error ${TONE} ${options} -`))

/** Files as other tools write them. Each is `[format, make]`, with a null format if it cannot be played. */
export const SAMPLES = {
  'plain.mp3': ['mp3', ffmpeg('-b:a 64k')],
  'untagged.mp3': ['mp3', ffmpeg('-id3v2_version 0 -write_xing 0')],
  'long-cover.mp3': ['mp3', ffmpeg('-map 0 -map 1 -c:v png -q:a 5', `${TONE} ${COVER}`)],
  'padded.mp3': ['mp3', written(() => Buffer.concat([Buffer.alloc(400), run('ffmpeg', `-v error ${TONE} -id3v2_version 0 -f mp3 -`)]))],
  'apple.m4a': ['m4a', ffmpeg('-c:a aac')],
  'android.m4a': ['m4a', ffmpeg('-c:a aac -f mp4 -brand mp42')],
  'video.mp4': ['mp4', ffmpeg('-c:a aac -pix_fmt yuv420p', `${TONE} ${PICTURE}`)],
  'video.mov': ['mp4', ffmpeg('-c:a aac -pix_fmt yuv420p', `${TONE} ${PICTURE}`)],
  'lossless.flac': ['other', ffmpeg('-c:a flac')],
  'streamed.webm': ['other', piped('-c:a libopus -f webm')],
  '8-bit.wav': ['wav', sox('-r 8000 -b 8')],
  '24-bit.wav': ['wav', sox('-r 96000 -b 24 -c 2')],
  'big-endian.wav': ['wav', sox('-r 22050 -b 16 -B')],
  'float.wav': ['wav', ffmpeg('-c:a pcm_f32le -write_bext 1 -metadata title=Odd')],
  'streamed.wav': ['wav', piped('-f wav')],
  'mu-law.wav': ['wav', ffmpeg('-c:a pcm_mulaw')],
  '24-bit.aiff': ['aiff', sox('-r 48000 -b 24 -c 2')],
  'little-endian.aifc': ['aiff', ffmpeg('-c:a pcm_s16le -f aiff')],
  'streamed.aiff': ['aiff', piped('-f aiff')],
  'big-endian.caf': ['caf', ffmpeg('-c:a pcm_s24be')],
  'streamed.caf': ['caf', piped('-c:a pcm_f32le -f caf')],
  'empty.mp3': [null, written(() => '')],
  'text.mp3': [null, written(() => 'These are my notes, not a recording.\n')],
  'no-frames.wav': [null, ffmpeg('-t 0')],
  'cut-short.m4a': [null, file => { ffmpeg('-c:a aac')(file); fs.truncateSync(file, 2000) }],
  'silent-film.mp4': [null, ffmpeg('-pix_fmt yuv420p', PICTURE)],
  'picture.png': [null, ffmpeg('-frames:v 1', PICTURE)]
}

/** `samples.file(name)` gives the path of that sample, made when first asked for. */
export function createSamples () {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pins-samples-'))
  return {
    file (name) {
      const file = path.join(folder, name)
      if (!fs.existsSync(file)) SAMPLES[name][1](file)
      return file
    },
    dispose: () => fs.rmSync(folder, { recursive: true, force: true })
  }
}
