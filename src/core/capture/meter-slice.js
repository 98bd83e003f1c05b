import { createSlice } from '@reduxjs/toolkit'
import { captureEnded } from './slice'

// Changes many times a second, so it is kept apart: only the clock, the meter and the live strip read it.
// `level` and `peaks` run from 0 to 255. `peaks` are the latest ones, and `firstPeak` is the index of the first of them.
const silence = { elapsedMs: 0, level: 0, peaks: [], firstPeak: 0 }

const slice = createSlice({
  name: 'meter',
  initialState: silence,
  reducers: {
    meterMoved: (_, { payload }) => payload
  },
  extraReducers: builder => builder.addCase(captureEnded, () => silence)
})

export const { meterMoved } = slice.actions
export const meterReducer = slice.reducer
export const selectMeter = state => state.meter
