import { AppRegistry } from 'react-native'
import { startApp } from '@core/store'
import { device } from '@device'
import { Root } from '@views/root'
import { name } from './app.json'

const { store } = startApp(device)

AppRegistry.registerComponent(name, () => () => <Root store={store} />)
