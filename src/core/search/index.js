export const searchReducer = (state = {}) => state
export const searchSagas = []
