export const sharingReducer = (state = {}) => state
export const sharingSagas = []
