import { execFileSync } from 'node:child_process'

const run = (program, args) => execFileSync(program, args, { maxBuffer: 2 ** 28, stdio: ['ignore', 'pipe', 'pipe'] })
const asSamples = bytes => new Int16Array(new Uint8Array(bytes).buffer)

export function ffprobe (file) {
  const { format, streams: [stream] } = JSON.parse(run('ffprobe', ['-v', 'error', '-show_format', '-show_streams', '-of', 'json', file]))
  return { format: format.format_name, codec: stream.codec_name, sampleRate: Number(stream.sample_rate), channels: stream.channels, seconds: Number(format.duration) }
}

export const ffmpeg = (...args) => run('ffmpeg', ['-v', 'error', '-y', ...args])

export const ffmpegSamples = file => asSamples(ffmpeg('-xerror', '-i', file, '-f', 's16le', '-'))

export const soxSamples = file => asSamples(run('sox', ['-D', file, '-t', 'raw', '-e', 'signed', '-b', '16', '-L', '-']))
