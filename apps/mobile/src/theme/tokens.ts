export const spacing = {
  xxs: 2,
  xs: 4,
  tight: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  hero: 48,
} as const

export const radius = { sm: 8, md: 12, lg: 16, card: 20, sheet: 32, pill: 999 } as const

export const size = {
  hairline: 1,
  underline: 2,
  touchTarget: 44,
  control: 48,
  row: 64,
  tabBar: 62,
  columnMaxWidth: 440,
} as const

export const iconSize = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 } as const

export const duration = { fast: 140, normal: 200, slow: 260 } as const

export const opacity = { disabled: 0.45, pressed: 0.75 } as const

export const PRESSED_SCALE = 0.97

export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const

export const typography = {
  headline: { fontFamily: fontFamily.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fontFamily.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  rowTitle: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamily.bold, fontSize: 11, lineHeight: 14 },
} as const

export type TextVariant = keyof typeof typography
