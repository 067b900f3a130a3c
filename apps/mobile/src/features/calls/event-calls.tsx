import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field, IconTile, Row, SegmentedControl } from '../../components'
import { spacing } from '../../theme'
import { getOngoingCaption, JoinButton } from './call-card'
import { useOngoingCall } from './queries'

type Props = { event: { id: string; title: string } }

function EventJoinButton({ event: { id, title } }: Props) {
  return <JoinButton request={{ parent: { kind: 'events', id }, mode: 'video' }} title={title} />
}

/** For an event that has a Liaise call. `canStart` is false in an archived project. */
export function EventCallRow({ event, canStart }: Props & { canStart: boolean }) {
  const { t } = useTranslation()
  const call = useOngoingCall({ kind: 'events', id: event.id })
  return (
    <Row
      title={t('calls.event.title')}
      caption={call ? getOngoingCaption(call) : t('calls.event.empty')}
      leading={<IconTile icon={Video} tone={call ? 'success' : 'primary'} />}
      trailing={canStart && <EventJoinButton event={event} />}
    />
  )
}

/** Puts Join beside a pressable row. A screen reader cannot reach a button inside one. */
export function JoinableRow({ event, children }: Props & { children: ReactNode }) {
  return (
    <View style={styles.joinable}>
      <View style={styles.row}>{children}</View>
      <EventJoinButton event={event} />
    </View>
  )
}

type FieldProps = { value: boolean; onChange(hasCall: boolean): void }

export function EventCallField({ value, onChange }: FieldProps) {
  const { t } = useTranslation()
  const label = t('calls.event.field')
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        choices={[
          { value: 'none', label: t('calls.event.none') },
          { value: 'call', label: t('calls.event.title') },
        ]}
        value={value ? 'call' : 'none'}
        onChange={(choice) => onChange(choice === 'call')}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  joinable: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  row: { flex: 1, marginRight: -spacing.lg },
})
