import { ScrollView } from 'react-native'
import { Avatar, GuestBadge, Text, Touchable } from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import { useSession } from '../../hooks/use-session'
import { createStyles, size, spacing } from '../../theme'
import type { Person } from '../people/queries'
import { useChannelMembers } from './channel-queries'
import { useComposerStyles } from './composer-styles'

const VISIBLE_ROW_COUNT = 3.5

type Props = { channelId: string; search: string; onSelect(person: Person): void }

export function MentionSuggestions({ channelId, search, onSelect }: Props) {
  const styles = useStyles()
  const composerStyles = useComposerStyles()
  const ownId = useSession().userId
  const allMembers = useChannelMembers(channelId)
  // The cached members are filtered here, also offline. Only a large channel needs the server.
  const serverSearch = useDebouncedValue(allMembers.hasNextPage ? search.trim() : '')
  const members = useChannelMembers(channelId, serverSearch).data ?? allMembers.data ?? []
  const matches = members.filter(
    ({ userId, displayName }) =>
      userId !== ownId && displayName.toLowerCase().includes(search.toLowerCase()),
  )
  if (matches.length === 0) return null

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={[composerStyles.panel, styles.list]}>
      {matches.map(({ userId, displayName, avatarUrl, role, isFormerMember }) => {
        const person = { userId, displayName, avatarUrl, role, isFormerMember }
        return (
          <Touchable key={userId} onPress={() => onSelect(person)} style={styles.row}>
            <Avatar person={person} size="sm" />
            <Text variant="control" numberOfLines={1} style={styles.name}>
              {displayName}
            </Text>
            <GuestBadge person={person} />
          </Touchable>
        )
      })}
    </ScrollView>
  )
}

const useStyles = createStyles(() => ({
  list: { maxHeight: size.touchTarget * VISIBLE_ROW_COUNT },
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
}))
