import { buffers, eventChannel } from 'redux-saga'
import { call, getContext, put, take, takeEvery } from 'redux-saga/effects'
import { requestLink } from './links'
import { removeInOrder, uploadInOrder } from './queue'
import { connectionChanged, linkRequested, mediaStoreFound } from './slice'

function * followConnection () {
  const { mediaStore, network } = yield getContext('device')
  if (!(yield call(mediaStore.hasAddress))) return
  yield put(mediaStoreFound())
  const changes = eventChannel(network.watch, buffers.sliding(1))
  try {
    while (true) yield put(connectionChanged((yield take(changes)).online))
  } finally {
    changes.close()
  }
}

export const uploadsSagas = [followConnection, uploadInOrder, removeInOrder, function * () { yield takeEvery(linkRequested.match, requestLink) }]
