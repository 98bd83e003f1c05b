export { imagesSagas } from './sagas'
export { imageRemoveRequested, imageRequested, imageSourcesWanted, imagesReducer, selectImageSources } from './slice'
