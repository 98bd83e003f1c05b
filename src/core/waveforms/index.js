export const waveformsReducer = (state = {}) => state
export const waveformsSagas = []
