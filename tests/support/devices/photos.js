/** Set `sources` to what the device offers, and `answer` to what the next pick gives or throws. */
export function createPhotoDevices () {
  const photos = {
    sources: ['library', 'camera'],
    answer: {},
    availableSources: async () => photos.sources,
    async pickSquare () {
      if (photos.answer instanceof Error) throw photos.answer
      return photos.answer
    }
  }
  return { photos }
}
