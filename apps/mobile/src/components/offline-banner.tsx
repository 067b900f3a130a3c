import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useIsOnline } from '../lib/connectivity'
import { useAppNavigation } from '../lib/navigation'
import type { Outbox } from '../lib/outbox'
import { Banner } from './notice'

/** Shows while the app is offline, or while a write has been refused. */
export function OfflineBanner({ outbox }: { outbox: Outbox }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const failedCount = useStore(
    outbox.store,
    ({ items }) => items.filter((item) => item.failure).length,
  )
  const waitingCount = useStore(outbox.store, ({ items }) => (isOnline ? 0 : items.length))
  const openUnsentChanges = () => navigation.navigate('UnsentChanges')

  if (failedCount > 0) {
    const key = isOnline ? 'offline.banner.failed' : 'offline.banner.offlineFailed'
    const message = t(key, { count: failedCount })
    return <Banner message={message} icon={CircleAlert} tone="danger" onPress={openUnsentChanges} />
  }
  if (isOnline) return null
  if (waitingCount === 0) return <Banner message={t('offline.banner.offline')} icon={WifiOff} />
  const message = t('offline.banner.waiting', { count: waitingCount })
  return <Banner message={message} icon={WifiOff} onPress={openUnsentChanges} />
}
