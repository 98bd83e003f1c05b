const LOOPBACK_NAMES = /^(localhost|127(\.\d+){3}|\[::1\])$/

const isLoopback = url => URL.canParse(url) && LOOPBACK_NAMES.test(new URL(url).hostname)

/** The store's address in that environment variable, without a last slash, or null. Throws unless it is safe to use. */
function storeAddress (variable, environment = process.env) {
  const text = environment[variable]?.trim()
  if (!text) return null
  const url = URL.canParse(text) ? new URL(text) : {}
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLoopback(text))) {
    throw new Error(`${variable} must start with https://, or with http:// on loopback. It is "${text}".`)
  }
  return url.origin + url.pathname.replace(/\/+$/, '')
}

module.exports = { isLoopback, storeAddress }
