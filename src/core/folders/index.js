export const foldersReducer = (state = { byId: {} }) => state
export const foldersSagas = []
