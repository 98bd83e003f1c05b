import { fileTypeFromBuffer } from 'file-type/core'
import MEDIA_TYPES from '../../server/media-types.json'
import { containers } from './containers'

/** Enough of a file to see past an ordinary ID3 tag. One with a longer tag is taken for MP3. */
export const HEAD_BYTES = 256 * 1024

// Some encoders leave padding before the first MP3 frame.
const MOST_PADDING_BYTES = 4000

// The phones' player reads these only under the name .mp4 or .m4a.
const MP4_FAMILY = { m4a: 'm4a', m4b: 'm4a', mp4: 'mp4', m4v: 'mp4', mov: 'mp4', '3gp': 'mp4', '3g2': 'mp4' }

const FORMATS = { ...MP4_FAMILY, mp3: 'mp3', wav: 'wav', aif: 'aiff' }

export const mediaTypeOf = extension => MEDIA_TYPES[extension] ?? 'application/octet-stream'

async function sniff (head, namedExtension) {
  // Looking inside an archive throws on Hermes, which has no streams. An archive is not audio either way.
  const found = await fileTypeFromBuffer(head, { mpegOffsetTolerance: MOST_PADDING_BYTES }).catch(() => null)
  if (!/^(audio|video)\//.test(found?.mime)) return null
  // Android's recorders write M4A under the general brands of MP4, which only the name tells apart.
  return namedExtension === 'm4a' && ['mp4', '3gp'].includes(found.ext) ? 'm4a' : found.ext
}

/**
 * What a file is, from its first bytes and the `layout` of its PCM, if any: a recording's `format`, the `extension`
 * that other apps know it by, and the `storedExtension` that the player needs. Null if it is neither audio nor video.
 */
export async function kindOf ({ head, layout, namedExtension }) {
  const extension = layout ? containers[layout.format].extension : await sniff(head, namedExtension)
  return extension && { extension, format: layout?.format ?? FORMATS[extension] ?? 'other', storedExtension: MP4_FAMILY[extension] ?? extension }
}
