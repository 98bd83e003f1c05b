export { settingsSagas } from './sagas'
export { SETTING_CHOICES, selectSettings, settingsChanged, settingsReducer } from './slice'
