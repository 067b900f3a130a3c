import { darkTheme, lightTheme } from './palettes'

const MIN_CONTRAST = 4.5

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(hex.slice(index, index + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

it.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])(
  'gives every tone of the %s theme WCAG AA contrast on its backgrounds',
  (_name, { colors, surfaces }) => {
    const pairs = Object.entries(surfaces).flatMap(([tone, surface]) =>
      [surface, colors.background, colors.card, colors.onTone].map((other) => [
        colors[tone],
        other,
      ]),
    )
    expect(pairs.filter(([tone, other]) => getContrast(tone, other) < MIN_CONTRAST)).toEqual([])
  },
)
