import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ComponentType, type ReactNode, useEffect, useState } from 'react'
import { ConfirmationSheet, MenuSheet } from '../components'
import { CallBarInset, CallOverlay } from '../features/calls/call-overlay'
import { InviteLinkHandler } from '../features/invites/invite-link-handler'
import type { Screens } from '../lib/navigation'
import { closeOverlays } from '../stores/overlays'
import { useTheme } from '../theme'

const Stack = createNativeStackNavigator()

type Props = {
  screens: Screens
  /** Mounted once the navigator is ready, so that it can navigate. */
  children?: ReactNode
}

/** A stack with its own history. Give it a new key to start again from the first screen. */
export function StackNavigator({ screens, children }: Props) {
  const { colors, isDark } = useTheme()
  const [isReady, setIsReady] = useState(false)
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  useEffect(() => closeOverlays, [])

  function handleReady() {
    hideSplashScreen()
    setIsReady(true)
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <CallBarInset>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </Stack.Navigator>
        </CallBarInset>
        {isReady && <CallOverlay />}
        {isReady && children}
        {isReady && <InviteLinkHandler />}
        <MenuSheet />
        <ConfirmationSheet />
      </BottomSheetModalProvider>
    </NavigationContainer>
  )
}
