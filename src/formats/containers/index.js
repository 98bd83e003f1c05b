import { aiff } from './aiff'
import { caf } from './caf'
import { viewOf } from './chunks'
import { wav } from './wav'

/**
 * The recorded formats. Each has its `extension`, the byte order of the samples written into it, and
 * `header({ sampleRate, channels, dataBytes })`: the bytes before 16-bit PCM, of one length whatever the values.
 */
export const containers = { wav, aiff, caf }

const SAMPLE_BYTES = { signed: [1, 2, 3, 4], unsigned: [1], float: [4, 8] }

const isPlayable = ({ sampleRate, channels, sampleType, sampleBytes }) =>
  sampleRate >= 1000 && sampleRate <= 768000 && channels >= 1 && channels <= 32 && SAMPLE_BYTES[sampleType].includes(sampleBytes)

/**
 * Describes the linear PCM in a WAV, AIFF or CAF file of `size` bytes, or gives null for anything else.
 * `read(position, length)` resolves to bytes. The result is
 * `{ format, sampleRate, channels, sampleBytes, sampleType, littleEndian, dataOffset, declaredBytes, frameBytes, frames }`.
 * `frames` counts what is really there: a length that was never filled in, or overstates, means "to the end".
 */
export async function readLayout (read, size) {
  const readInside = async (at, length) => at < size ? read(at, Math.min(length, size - at)) : new Uint8Array(0)
  try {
    const head = viewOf(await readInside(0, 12))
    const format = Object.keys(containers).find(name => containers[name].opens(head))
    const layout = format && await containers[format].parse(readInside, head)
    if (!layout || !isPlayable(layout) || layout.dataOffset > size) return null
    const frameBytes = layout.sampleBytes * layout.channels
    const dataBytes = Math.min(layout.declaredBytes || Infinity, size - layout.dataOffset)
    return { format, ...layout, frameBytes, frames: Math.floor(dataBytes / frameBytes) }
  } catch (error) {
    // DataView throws this on a chunk that is cut short.
    if (error.name === 'RangeError') return null
    throw error
  }
}
