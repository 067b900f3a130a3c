import { useTranslation } from 'react-i18next'
import { Badge, type Choice } from '../../components'
import type { Tone } from '../../theme'
import type { PartnerStatus } from './queries'

const STATUSES: PartnerStatus[] = ['active', 'prospect', 'inactive']
const TONES: Record<PartnerStatus, Tone> = {
  active: 'success',
  prospect: 'info',
  inactive: 'muted',
}

export function usePartnerStatusChoices(): Choice<PartnerStatus>[] {
  const { t } = useTranslation()
  return STATUSES.map((value) => ({ value, label: t(`partners.statuses.${value}`) }))
}

export function PartnerStatusBadge({ status }: { status: PartnerStatus }) {
  const { t } = useTranslation()
  return <Badge label={t(`partners.statuses.${status}`)} tone={TONES[status]} />
}
