export const uploadsReducer = (state = { jobs: {}, removals: {}, available: false }) => state
export const uploadsSagas = []
export const selectMediaStoreAvailable = state => state.uploads.available
