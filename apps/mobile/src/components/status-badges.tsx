import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '../lib/api'
import { useIsOnline } from '../lib/connectivity'
import type { SyncState } from '../lib/outbox'
import { Badge } from './badge'

const PENDING_DELAY_MS = 500

/** Marks a guest wherever a person appears. Renders nothing for staff. */
export function GuestBadge({ person }: { person: Pick<Schemas['Person'], 'role'> }) {
  const { t } = useTranslation()
  return person.role === 'guest' ? <Badge label={t('common.roles.guest')} tone="warning" /> : null
}

/** Marks an item that guests cannot see. Renders nothing for a shared one. */
export function VisibilityBadge({ visibility }: { visibility: Schemas['Visibility'] }) {
  const { t } = useTranslation()
  if (visibility === 'shared') return null
  return <Badge label={t('common.visibility.staff_only')} tone="primary" icon={Lock} />
}

/** Appears after a delay while online, so that a write that takes milliseconds causes no flicker. */
function PendingBadge() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [isSlow, setIsSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PENDING_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  return isSlow || !isOnline ? <Badge label={t('offline.pending')} icon={Clock} /> : null
}

/** Marks a row with a write in the outbox. */
export function SyncBadge({ state }: { state: SyncState | undefined }) {
  const { t } = useTranslation()
  if (state === 'failed')
    return <Badge label={t('offline.failed')} tone="danger" icon={CircleAlert} />
  return state === 'pending' ? <PendingBadge /> : null
}
