import { useTranslation } from 'react-i18next'
import { useLastDefinedValue } from '../hooks/use-last-defined-value'
import { useOverlayStore } from '../stores/overlays'
import { spacing } from '../theme'
import { Button } from './button'
import { Sheet } from './sheet'
import { Text } from './text'

/** Renders the question that `requestConfirmation` opened. */
export function ConfirmationSheet() {
  const { t } = useTranslation()
  const openConfirmation = useOverlayStore((state) => state.confirmation)
  const confirmation = useLastDefinedValue(openConfirmation)
  if (!confirmation) return null

  function sendAnswer(isConfirmed: boolean) {
    useOverlayStore.setState({ confirmation: null })
    openConfirmation?.resolve(isConfirmed)
  }

  return (
    <Sheet
      title={confirmation.title}
      isOpen={openConfirmation !== null}
      onClose={() => sendAnswer(false)}
    >
      <Text color="muted" style={{ paddingHorizontal: spacing.xs, paddingBottom: spacing.sm }}>
        {confirmation.message}
      </Text>
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.isDestructive ? 'danger' : 'primary'}
        onPress={() => sendAnswer(true)}
      />
      <Button
        label={confirmation.cancelLabel ?? t('common.cancel')}
        variant="outline"
        onPress={() => sendAnswer(false)}
      />
    </Sheet>
  )
}
