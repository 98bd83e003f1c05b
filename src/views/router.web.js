// Keeps the screens in the browser's history, so that its Back button works, under any static address.
export { HashRouter as Router } from 'react-router-dom'
