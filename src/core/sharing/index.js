export { describeOutgoing } from './outgoing'
export { sharingSagas } from './sagas'
export { selectPreparing, shareRequested, sharingReducer } from './slice'
