// A page that was just reloaded can hold its lock a moment longer.
const CLAIM_LIMIT_MS = 1500

let claimed = false

export const preferredLanguage = languages =>
  navigator.languages.map(tag => new Intl.Locale(tag).language).find(language => languages.includes(language))

export function declareLanguage (language) {
  document.documentElement.lang = language
}

// The lock is held until the tab closes.
export const claimLibrary = async () => claimed || new Promise((resolve, reject) => {
  navigator.locks.request('library', { signal: AbortSignal.timeout(CLAIM_LIMIT_MS) }, () => {
    resolve(claimed = true)
    return new Promise(() => {})
  }).catch(error => error.name === 'TimeoutError' ? resolve(false) : reject(error))
})
