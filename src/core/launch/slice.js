import { createSlice } from '@reduxjs/toolkit'
import { select, take } from 'redux-saga/effects'

const slice = createSlice({
  name: 'launch',
  // `status` is 'loading', 'open', or why the library stays shut: 'elsewhere', 'newer' or 'unavailable'.
  initialState: { status: 'loading', reason: null, recovered: false },
  reducers: {
    launchRetried: state => { state.status = 'loading' },
    launchEnded: (state, { payload }) => { Object.assign(state, payload) },
    recoveryEnded: state => { state.recovered = true }
  }
})

export const { launchRetried, launchEnded, recoveryEnded } = slice.actions
export const launchReducer = slice.reducer
export const selectLaunch = state => state.launch

/** Whatever adds audio files, or works from stored records, waits for this first. */
export function * untilRecovered () {
  if (!(yield select(selectLaunch)).recovered) yield take(recoveryEnded.match)
}
