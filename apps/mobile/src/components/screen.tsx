import { type ReactNode, useContext } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OutboxContext } from '../lib/outbox'
import { createStyles } from '../theme'
import { OfflineBanner } from './offline-banner'

type Props = { header?: ReactNode; children: ReactNode; hasOfflineBanner?: boolean }

/** The frame of every screen: safe area, header and the offline banner. */
export function Screen({ header, children, hasOfflineBanner = true }: Props) {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const outbox = useContext(OutboxContext)
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {outbox && hasOfflineBanner && <OfflineBanner outbox={outbox} />}
      {children}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}))
