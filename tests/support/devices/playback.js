export const createPlaybackDevices = () => ({ speaker: { release: async () => {} } })
