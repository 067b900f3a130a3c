// Replaces the native modules that jest-expo does not, mostly with their makers' own mocks.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }))
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Image', props), {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  }),
}))
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet'))

// There is no layout in Jest, so FlashList is told that it fills a phone and each row is 64 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(844),
    measureFirstChildLayout: createLayout(844),
    measureItemLayout: createLayout(64),
  }
})

require('react-native-reanimated').setUpTests()
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 })

// TanStack Query notifies components from a timer, outside the act() of any event.
require('@tanstack/react-query').notifyManager.setNotifyFunction((notify) => {
  require('@testing-library/react-native').act(notify)
})

afterEach(async () => {
  const { cleanup } = require('@testing-library/react-native')
  cleanup()
  require('../../src/lib/query').queryClient.clear()
  require('../../src/stores/overlays').useOverlayStore.setState({ toast: null })
  await require('@react-native-async-storage/async-storage').clear()
})
