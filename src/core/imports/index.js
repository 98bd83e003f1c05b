export const importsReducer = (state = {}) => state
export const importsSagas = []
