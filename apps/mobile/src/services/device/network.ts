import NetInfo from '@react-native-community/netinfo'
import type { NetworkMonitor } from '../types'

// NetInfo's reachability check calls a third-party host. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network: NetworkMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
}
