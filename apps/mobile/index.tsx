import { registerRootComponent } from 'expo'
import { App } from './src/app'
import { runBackgroundCollection } from './src/features/notifications/collection'
import { deviceServices } from './src/services/device'
import { registerBackgroundTask } from './src/services/device/background-task'

void registerBackgroundTask(() => runBackgroundCollection(deviceServices))
registerRootComponent(() => <App services={deviceServices} />)
