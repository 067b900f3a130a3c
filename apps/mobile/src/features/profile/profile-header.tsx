import { StyleSheet, View } from 'react-native'
import { QueryContent, Skeleton, SkeletonBlock, Text } from '../../components'
import { size, spacing } from '../../theme'
import { useAccount } from '../auth/queries'
import { AvatarEditor } from '../files/avatar-editor'

export function ProfileHeader() {
  return (
    <QueryContent
      query={useAccount()}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={size.row} />
        </Skeleton>
      }
    >
      {(account) => (
        <View style={styles.identity}>
          <AvatarEditor />
          <View style={styles.names}>
            <Text variant="title" numberOfLines={2}>
              {account.displayName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {account.email}
            </Text>
          </View>
        </View>
      )}
    </QueryContent>
  )
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: spacing.xxs },
})
