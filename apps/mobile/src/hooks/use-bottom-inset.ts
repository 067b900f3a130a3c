import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, spacing } from '../theme'

/** The padding that lets scrolled content clear the home indicator and the floating tab bar. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  return useSafeAreaInsets().bottom + spacing.xxl + (isInTab ? size.tabBar + spacing.md : 0)
}
