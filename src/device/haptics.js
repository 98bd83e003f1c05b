import { Vibration } from 'react-native'

const PULSE_MS = 30

/** iOS keeps its own pulse length, and vibrates during capture only because the microphone's session allows it. */
export const confirmPin = () => Vibration.vibrate(PULSE_MS)
