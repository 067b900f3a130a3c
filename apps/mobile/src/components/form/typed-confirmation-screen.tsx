import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Notice } from '../notice'
import { FormScreen } from './form-screen'
import { TextField } from './text-field'

type Props = {
  title: string
  /** Says what will be deleted. */
  warning: string
  fieldLabel: string
  expectedName: string
  onConfirm(confirmationName: string): Promise<unknown>
  onDone(): void
}

/** Confirms an irreversible deletion by having the user type the name. */
export function TypedConfirmationScreen(props: Props) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { confirmationName: '' } })
  return (
    <FormScreen
      title={props.title}
      form={form}
      onSubmit={({ confirmationName }) => props.onConfirm(confirmationName)}
      onSaved={props.onDone}
      submitLabel={props.title}
      isDestructive
    >
      <Notice message={props.warning} tone="warning" icon={TriangleAlert} />
      <TextField
        control={form.control}
        name="confirmationName"
        label={props.fieldLabel}
        hint={t('common.typeToConfirm', { name: props.expectedName })}
        validate={(text) =>
          text.trim() === props.expectedName ? undefined : t('errors.codes.confirmation_mismatch')
        }
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormScreen>
  )
}
