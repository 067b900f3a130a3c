import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { fieldConstraints } from '../lib/api'
import { spacing } from '../theme'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Input } from './input'

// The longest text that a search can match is a name.
const MAX_QUERY_LENGTH = fieldConstraints.PartnerCreate.name.maxLength

type Props = { label: string; value: string; onChange(value: string): void; autoFocus?: boolean }

export function SearchInput({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation()
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="search"
      style={{ paddingLeft: spacing.sm }}
      leading={
        <View style={{ paddingLeft: spacing.lg }}>
          <Icon icon={Search} color="muted" />
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  )
}
