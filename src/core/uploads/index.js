export { hasLiveLink } from './links'
export { uploadsSagas } from './sagas'
export { linkRequested, selectIsOnline, selectMediaStoreAvailable, selectSending, selectUploadJob, uploadsReducer } from './slice'
