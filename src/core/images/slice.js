import { createAction, createSlice } from '@reduxjs/toolkit'

export const imageSourcesWanted = createAction('images/sourcesWanted')

/** `{ recordingId, source }` */
export const imageRequested = createAction('images/requested')

/** A recording's id. */
export const imageRemoveRequested = createAction('images/removeRequested')

const slice = createSlice({
  name: 'images',
  // Which of 'library' and 'camera' are there and not denied. Null until the device has been asked.
  initialState: { sources: null },
  reducers: {
    imageSourcesFound (state, { payload: sources }) {
      state.sources = sources
    }
  }
})

export const { imageSourcesFound } = slice.actions
export const imagesReducer = slice.reducer
export const selectImageSources = state => state.images.sources
