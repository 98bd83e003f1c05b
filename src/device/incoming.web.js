import * as files from './files'

const CHUNK_BYTES = 2 * 1024 * 1024

/** No other app sends files to a web page. */
export const listen = () => () => {}

export const choose = () => new Promise(resolve => {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  input.onchange = input.oncancel = () => {
    const [blob] = input.files
    input.remove()
    resolve(blob ? { uri: blob.name, name: blob.name, size: blob.size, blob } : null)
  }
  // Safari loses the answer of an input that is not in the page.
  document.body.appendChild(input).click()
})

export async function copy ({ blob }, path) {
  let at = 0
  do await files.write(path, new Uint8Array(await blob.slice(at, at + CHUNK_BYTES).arrayBuffer()), at)
  while ((at += CHUNK_BYTES) < blob.size)
  await files.close(path)
}

export async function release () {}
