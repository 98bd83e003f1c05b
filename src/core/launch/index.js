export { launchEnded, launchReducer, launchRetried, recoveryEnded, selectLaunch, untilRecovered } from './slice'
