import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { darkTheme, lightTheme, type Theme } from './palettes'

export * from './palettes'
export * from './tokens'

export const ThemeContext = createContext(darkTheme)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Creates a hook that returns the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(defineStyles(darkTheme))
  const lightStyles = StyleSheet.create(defineStyles(lightTheme))
  return () => (useTheme().isDark ? darkStyles : lightStyles)
}
