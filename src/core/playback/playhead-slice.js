import { createSlice } from '@reduxjs/toolkit'
import { jumped, playbackClosed, playbackOpened, scrubbed } from './slice'

// The position in milliseconds. It changes many times a second, so it is kept apart, and is never stored.
const slice = createSlice({
  name: 'playhead',
  initialState: 0,
  reducers: {
    playheadMoved: (_, { payload }) => payload
  },
  extraReducers: builder => builder
    .addCase(playbackOpened, (_, { payload }) => payload.positionMs)
    .addCase(jumped, (_, { payload }) => payload.positionMs)
    .addCase(scrubbed, (_, { payload }) => payload)
    .addCase(playbackClosed, () => 0)
})

export const { playheadMoved } = slice.actions
export const playheadReducer = slice.reducer
