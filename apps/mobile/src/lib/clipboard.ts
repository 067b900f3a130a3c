import { setStringAsync } from 'expo-clipboard'
import { t } from '../i18n'
import { showToast } from '../stores/overlays'

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
  showToast({ message: t('common.copied') })
}
