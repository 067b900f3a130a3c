import { View } from 'react-native'
import { createStyles, radius, spacing } from '../theme'

export function ProgressBar({ percent }: { percent: number }) {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexGrow: 1,
    height: spacing.tight,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}))
