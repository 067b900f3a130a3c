import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, Text, TextField, URL_INPUT_PROPS } from '../../components'
import { ApiError, probeServer } from '../../lib/api'
import { parseServerUrl } from '../../lib/urls'
import { usePreferencesStore } from '../../stores/preferences'

async function connectToServer({ address }: { address: string }): Promise<void> {
  const serverUrl = parseServerUrl(address)
  if (!serverUrl || !(await probeServer(serverUrl))) {
    throw new ApiError(undefined, {
      code: 'unreachable',
      message: `No Liaise server answered at address=${address}.`,
      fields: { address: serverUrl ? 'no_server' : 'invalid_url' },
    })
  }
  usePreferencesStore.setState({ serverUrl })
}

export function ServerAddressScreen() {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { address: usePreferencesStore.getState().serverUrl } })
  return (
    <FormScreen
      title={t('auth.server.title')}
      form={form}
      onSubmit={connectToServer}
      submitLabel={t('auth.server.submit')}
    >
      {(submit) => (
        <>
          <Text color="muted">{t('auth.server.intro')}</Text>
          <TextField
            control={form.control}
            name="address"
            label={t('auth.server.address')}
            placeholder={t('auth.server.placeholder')}
            hint={t('auth.server.hint')}
            constraints={{ minLength: 1 }}
            returnKeyType="go"
            onSubmitEditing={submit}
            {...URL_INPUT_PROPS}
          />
        </>
      )}
    </FormScreen>
  )
}
