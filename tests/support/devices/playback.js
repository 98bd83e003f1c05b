function createClipboard () {
  const clipboard = { text: null, async copy (text) { clipboard.text = text } }
  return clipboard
}

export const createPlaybackDevices = () => ({ speaker: { release: async () => {} }, clipboard: createClipboard() })
