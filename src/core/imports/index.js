export { importsSagas } from './sagas'
export { importOpened, importTapped, importsReducer, selectImportProgress, selectImportToOpen } from './slice'
