import { registerRootComponent } from 'expo'
import { App } from './src/app'
import { deviceServices } from './src/services/device'

registerRootComponent(() => <App services={deviceServices} />)
