import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, Text, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { countCodePoints } from '../../lib/text'
import { showToast } from '../../stores/overlays'
import { useSendFeedback } from './queries'

const constraints = fieldConstraints.FeedbackCreate.body

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { body: '' } })
  const length = countCodePoints(useWatch({ control: form.control, name: 'body' }))
  return (
    <FormScreen
      title={t('profile.feedback.title')}
      form={form}
      onSubmit={useSendFeedback()}
      onSaved={() => {
        navigation.goBack()
        showToast({ message: t('profile.feedback.done') })
      }}
      submitLabel={t('profile.feedback.submit')}
    >
      <Text color="muted">{t('profile.feedback.intro')}</Text>
      <TextField
        control={form.control}
        name="body"
        label={t('profile.feedback.label')}
        hint={t('profile.feedback.length', { length, limit: constraints.maxLength })}
        constraints={constraints}
        multiline
        autoFocus
      />
    </FormScreen>
  )
}
