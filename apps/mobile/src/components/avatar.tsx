import { Image } from 'expo-image'
import Handshake from 'lucide-react-native/icons/handshake'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getAuthHeaders, type Schemas } from '../lib/api'
import { getInitials } from '../lib/text'
import { getServerUrl } from '../stores/session'
import { radius, size, spacing, type TextVariant, type Tone, useTheme } from '../theme'
import { Text } from './text'

const SIZES = {
  sm: { side: 28, variant: 'micro' },
  md: { side: 40, variant: 'control' },
  lg: { side: 64, variant: 'title' },
} satisfies Record<string, { side: number; variant: TextVariant }>

const TILE_RADIUS_RATIO = 0.3
const STAFF_TONES: Tone[] = ['primary', 'info', 'success', 'danger']
const TILE_TONES: Tone[] = ['warning', ...STAFF_TONES]

type AvatarSize = keyof typeof SIZES
type AvatarPerson = Pick<Schemas['Person'], 'displayName' | 'avatarUrl'> &
  Partial<Pick<Schemas['Person'], 'role'>>

/** The same name always gets the same tone. */
function pickTone(name: string, tones: Tone[]): Tone {
  const hash = Array.from(name).reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0)
  return tones[hash % tones.length] ?? 'primary'
}

type FrameProps = {
  initials: string
  tone: Tone
  size: AvatarSize
  isRound: boolean
  url?: string | null
}

function Frame({ initials, tone, size, isRound, url }: FrameProps) {
  const { surfaces } = useTheme()
  const { side, variant } = SIZES[size]
  const borderRadius = isRound ? radius.pill : side * TILE_RADIUS_RATIO
  const frameStyle = { width: side, height: side, borderRadius, backgroundColor: surfaces[tone] }
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <Text variant={variant} color={tone} allowFontScaling={false}>
        {initials}
      </Text>
      {url && (
        <Image
          source={{ uri: getServerUrl() + url, headers: getAuthHeaders() }}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

/** A person. Only guests have the warning tone. */
export function Avatar({ person, size = 'md' }: { person: AvatarPerson; size?: AvatarSize }) {
  const { displayName, avatarUrl, role } = person
  const tone = role === 'guest' ? 'warning' : pickTone(displayName, STAFF_TONES)
  return (
    <Frame initials={getInitials(displayName, 2)} tone={tone} size={size} url={avatarUrl} isRound />
  )
}

type NameTileProps = { name: string; size?: AvatarSize; initialCount?: number }

/** A workspace or a partner. */
export function NameTile({ name, size = 'md', initialCount = 1 }: NameTileProps) {
  const tone = pickTone(name, TILE_TONES)
  return (
    <Frame initials={getInitials(name, initialCount)} tone={tone} size={size} isRound={false} />
  )
}

/** The guest badge where there is no room for its word. */
function GuestMark() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.roles.guest')}
      style={[styles.mark, { backgroundColor: colors.warning, borderColor: colors.card }]}
    >
      <Handshake color={colors.onTone} size={spacing.sm} strokeWidth={3} />
    </View>
  )
}

type AvatarStackProps = { people: Schemas['Person'][]; totalCount?: number }

export function AvatarStack({ people, totalCount = people.length }: AvatarStackProps) {
  const ringStyle = [styles.ring, { borderColor: useTheme().colors.card }]
  const hiddenCount = totalCount - people.length
  return (
    <View style={styles.stack}>
      {people.map((person) => (
        <View key={person.userId} style={ringStyle}>
          <Avatar person={person} size="sm" />
          {person.role === 'guest' && <GuestMark />}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <Frame initials={`+${Math.min(hiddenCount, 99)}`} tone="muted" size="sm" isRound />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  mark: {
    position: 'absolute',
    left: spacing.tight,
    bottom: -spacing.tight,
    padding: spacing.xxs,
    borderWidth: size.hairline,
    borderRadius: radius.pill,
  },
  stack: { flexDirection: 'row', paddingLeft: spacing.tight },
  ring: { marginLeft: -spacing.tight, borderWidth: size.underline, borderRadius: radius.pill },
})
