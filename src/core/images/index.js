export const imagesReducer = (state = {}) => state
export const imagesSagas = []
