export const uploadsReducer = (state = { jobs: {}, removals: {} }) => state
export const uploadsSagas = []
