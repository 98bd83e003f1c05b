import { createSlice, nanoid } from '@reduxjs/toolkit'

// The first notice is the one on screen. A sticky one waits, behind any newer, until it is dismissed.
const slice = createSlice({
  name: 'notices',
  initialState: [],
  reducers: {
    /** `{ key, values?, failure?, sticky?, action?: { labelKey, dispatch } }`, where `key` names a string. */
    noticeShown: {
      prepare: notice => ({ payload: { id: nanoid(), ...notice } }),
      reducer: (notices, { payload }) => [payload, ...notices.filter(notice => notice.sticky && notice.key !== payload.key)]
    },
    noticeDismissed: (notices, { payload: id }) => notices.filter(notice => notice.id !== id)
  }
})

export const { noticeShown, noticeDismissed } = slice.actions
export const noticesReducer = slice.reducer
export const selectNotice = state => state.notices[0]
