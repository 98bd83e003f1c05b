export { noticesSagas } from './sagas'
export { noticeDismissed, noticeShown, noticesReducer, selectNotice } from './slice'
