import Server from 'lucide-react-native/icons/server'
import type { ReactNode } from 'react'
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import {
  Button,
  FormError,
  Icon,
  Logo,
  Screen,
  Text,
  Touchable,
  useFormSubmit,
} from '../../components'
import { useBottomInset } from '../../hooks/use-bottom-inset'
import { useAppNavigation } from '../../lib/navigation'
import { formatUrl } from '../../lib/urls'
import { showToast } from '../../stores/overlays'
import { usePreferencesStore } from '../../stores/preferences'
import { size, spacing } from '../../theme'
import { LinkedInviteNotice } from '../invites/linked-invite-notice'

const LOGO_SIZE = 72
// Keeps the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 3 * size.control

type Props<Values extends FieldValues> = {
  title: string
  form: UseFormReturn<Values>
  onSubmit(values: Values): Promise<unknown>
  submitLabel: string
  /** Links under the button. */
  links: ReactNode
  children(submit: () => void): ReactNode
}

/** The centred column of the signed-out screens. */
export function AuthLayout<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const serverUrl = usePreferencesStore((state) => state.serverUrl)
  const openServerAddress = () => navigation.navigate('ServerAddress')
  const { submit, isSubmitting, error } = useFormSubmit(props.form, async (values) => {
    if (serverUrl) return props.onSubmit(values)
    showToast({ message: t('auth.server.missing'), tone: 'warning' })
    openServerAddress()
  })

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: useBottomInset() }]}
      >
        <View style={styles.column}>
          <View style={styles.brand}>
            <Logo size={LOGO_SIZE} />
            <Text role="heading" variant="headline" style={styles.title}>
              {props.title}
            </Text>
            <Text color="muted" style={styles.centered}>
              {t('auth.tagline')}
            </Text>
          </View>
          <LinkedInviteNotice />
          <FormProvider {...props.form}>{props.children(submit)}</FormProvider>
          <FormError error={error} submit={submit} />
          <Button label={props.submitLabel} isBusy={isSubmitting} onPress={submit} />
          <View>{props.links}</View>
        </View>
        <Touchable onPress={openServerAddress} style={styles.server}>
          <Icon icon={Server} color="muted" size="sm" />
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.serverLabel}>
            {serverUrl
              ? t('auth.server.link', { host: formatUrl(serverUrl) })
              : t('auth.server.choose')}
          </Text>
        </Touchable>
      </KeyboardAwareScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', padding: spacing.xxl },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.columnMaxWidth,
    justifyContent: 'center',
    gap: spacing.lg,
  },
  brand: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  title: { paddingTop: spacing.md, textAlign: 'center' },
  centered: { textAlign: 'center' },
  server: {
    maxWidth: '100%',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  serverLabel: { flexShrink: 1 },
})
