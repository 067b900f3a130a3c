import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDiscardGuard } from '../../hooks/use-discard-guard'
import { useIsOnline } from '../../lib/connectivity'
import { playSuccessHaptic } from '../../lib/haptics'
import { useAppNavigation } from '../../lib/navigation'
import { createStyles, size, spacing } from '../../theme'
import { Button } from '../button'
import { Header } from '../header'
import { Screen } from '../screen'
import { Text } from '../text'
import { FormError } from './form-error'
import { useFormSubmit } from './use-form-submit'

const FOOTER_HEIGHT = size.control + 2 * spacing.md

type Props<Values extends FieldValues, Result> = {
  title: string
  caption?: string
  form: UseFormReturn<Values>
  onSubmit(values: Values): Promise<Result>
  /** Navigates after a successful submit. Defaults to going back. */
  onSaved?(result: Result): void
  submitLabel?: string
  isDestructive?: boolean
  /** Set it for a form that saves through the outbox. */
  worksOffline?: boolean
  /** A function receives `submit`, for the Return key of the last field. */
  children: ReactNode | ((submit: () => void) => ReactNode)
}

/** A form with its button above the keyboard, its errors, and a question before input is lost. */
export function FormScreen<Values extends FieldValues, Result>(props: Props<Values, Result>) {
  const { form, children, worksOffline } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const { bottom } = useSafeAreaInsets()
  const isBlocked = !useIsOnline() && !worksOffline
  const [saved, setSaved] = useState<{ result: Result }>()
  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    setSaved({ result: await props.onSubmit(values) })
  })

  // The screen is left in an effect, once the guard has been lifted.
  useDiscardGuard(form.formState.isDirty && !saved)
  const leaveScreen = useEffectEvent((result: Result) => {
    playSuccessHaptic()
    if (props.onSaved) props.onSaved(result)
    else navigation.goBack()
  })
  useEffect(() => {
    if (saved) leaveScreen(saved.result)
  }, [saved])

  return (
    <Screen header={<Header title={props.title} caption={props.caption} />}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_HEIGHT + spacing.section}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <FormProvider {...form}>
          {typeof children === 'function' ? children(submit) : children}
        </FormProvider>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
          <FormError error={error} submit={submit} />
          {isBlocked && !error && (
            <Text variant="caption" color="warning" style={styles.blocked}>
              {t('offline.connectionRequired')}
            </Text>
          )}
          <Button
            label={props.submitLabel ?? t('common.save')}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isBusy={isSubmitting || Boolean(saved)}
            disabled={isBlocked}
            onPress={submit}
          />
        </View>
      </KeyboardStickyView>
    </Screen>
  )
}

const useStyles = createStyles(({ colors }) => ({
  fields: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  blocked: { textAlign: 'center' },
}))
