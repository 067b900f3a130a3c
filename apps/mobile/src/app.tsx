import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { AppState, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { ToastViewport } from './components'
import { restoreSession } from './features/auth/session'
import { restorePendingLink, watchInviteLinks } from './features/invites/pending-link'
import { setHttpAdapter } from './lib/api'
import { queryClient } from './lib/query'
import { RootNavigator } from './navigation/root-navigator'
import { ServicesContext } from './services/context'
import type { Services } from './services/types'
import { usePreferencesStore } from './stores/preferences'
import { darkTheme, lightTheme, type Theme, ThemeContext } from './theme'

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_700Bold, Inter_800ExtraBold }

async function restoreState(services: Services): Promise<void> {
  setHttpAdapter(services.httpAdapter)
  await Promise.all([usePreferencesStore.persist.rehydrate(), restoreSession(services)])
  if (!usePreferencesStore.getState().serverUrl) {
    usePreferencesStore.setState({ serverUrl: services.defaultServerUrl })
  }
  await restorePendingLink(services)
}

function usePreferredTheme(): Theme {
  const preference = usePreferencesStore((state) => state.theme)
  const systemScheme = useColorScheme()
  return (preference === 'system' ? systemScheme : preference) === 'light' ? lightTheme : darkTheme
}

export function App({ services }: { services: Services }) {
  const theme = usePreferredTheme()
  const [hasFonts, fontError] = useFonts(FONTS)
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    void restoreState(services).finally(() => setIsRestored(true))
  }, [services])

  useEffect(() => (isRestored ? watchInviteLinks(services) : undefined), [isRestored, services])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    )
    return () => subscription.remove()
  }, [])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                {isRestored && (hasFonts || fontError) && <RootNavigator />}
                <ToastViewport />
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  )
}
