export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'muted'

/** A tone is a text colour. `surfaces` holds the tinted background that goes with each. */
export const darkTheme = {
  isDark: true,
  colors: {
    background: '#050508',
    card: '#12121A',
    field: '#1B1E28',
    border: '#2A2E39',
    text: '#F8FAFC',
    muted: '#94A3B8',
    onTone: '#050508',
    primary: '#22E4F2',
    success: '#2BE08A',
    warning: '#FFA62B',
    danger: '#FF5C7C',
    info: '#A78BFA',
    create: '#F8E71C',
    onCreate: '#050508',
    glass: '#12121AE6',
    shadow: '#00000080',
  },
  surfaces: {
    primary: '#0F2E36',
    success: '#10301F',
    warning: '#33260F',
    danger: '#3A1622',
    info: '#251F42',
    muted: '#1B1E28',
  } satisfies Record<Tone, string>,
}

export type Theme = typeof darkTheme
export type ColorName = keyof Theme['colors']

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F5F8FA',
    card: '#FFFFFF',
    field: '#EDF2F6',
    border: '#D8E2EA',
    text: '#0F172A',
    muted: '#55657B',
    onTone: '#FFFFFF',
    primary: '#00727E',
    success: '#067647',
    warning: '#9A5200',
    danger: '#C4203B',
    info: '#6236D9',
    create: '#F8E71C',
    onCreate: '#050508',
    glass: '#FFFFFFE6',
    shadow: '#0F172A26',
  },
  surfaces: {
    primary: '#D9F5F8',
    success: '#E2F8EC',
    warning: '#FFF2DA',
    danger: '#FFE8ED',
    info: '#EEE9FF',
    muted: '#EDF2F6',
  },
}
