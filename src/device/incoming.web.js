/* global Worker */

// Started with the app, so that importing works offline.
const copier = new Worker(new URL('./browser/copy-worker.js', import.meta.url))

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

/** One at a time. */
export const copy = ({ blob }, path) => new Promise((resolve, reject) => {
  copier.onmessage = ({ data: { message } }) => message === undefined ? resolve() : reject(new Error(message))
  copier.postMessage({ blob, path })
})

export async function release () {}
