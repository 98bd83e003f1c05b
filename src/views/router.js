export { NativeRouter as Router } from 'react-router-native'
