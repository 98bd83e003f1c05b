export const playbackReducer = (state = {}) => state
export const playbackSagas = []
export const playheadReducer = (state = {}) => state
