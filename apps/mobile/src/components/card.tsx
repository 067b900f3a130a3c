import { Children, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStyles, radius, size, spacing } from '../theme'

/** A padded surface. Cards are never nested. */
export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />
}

type CardSliceProps = { isFirst: boolean; isLast: boolean; children: ReactNode }

/** One row's part of a card, so that a virtualized list can draw the card row by row. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const styles = useStyles()
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  )
}

/** A card of a few rows. For a list of unbounded length use `CardList`. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children)
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => {
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: size.hairline,
  }
  return {
    card: { ...surface, padding: spacing.lg, borderRadius: radius.card },
    slice: { ...surface, borderBottomWidth: 0, overflow: 'hidden' },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: {
      borderBottomWidth: size.hairline,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  }
})
