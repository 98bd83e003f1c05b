import { call, getContext } from 'redux-saga/effects'

/**
 * Runs `saga` when no other is working on the recording's files. A delete takes its turn too, so a saga that
 * finds the recording there at its start can write files without leaving any behind.
 */
export function * inTurn (recordingId, saga, ...args) {
  const turns = yield getContext('turns')
  const earlier = turns.get(recordingId)
  let done
  turns.set(recordingId, Promise.all([earlier, new Promise(resolve => { done = resolve })]).then(() => {}))
  try {
    yield earlier
    return yield call(saga, ...args)
  } finally {
    done()
  }
}
