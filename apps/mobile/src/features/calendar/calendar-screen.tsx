import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, ListControls, Screen, SegmentedControl, TabHeader } from '../../components'
import { formatCalendarDate } from '../../lib/dates'
import { useAppNavigation } from '../../lib/navigation'
import { AgendaView } from './agenda-view'
import { MonthView } from './month-view'
import { NewEventButton } from './new-event-button'

const VIEWS = ['agenda', 'month'] as const

export function CalendarScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [view, setView] = useState<(typeof VIEWS)[number]>('agenda')
  const [selectedDay, setSelectedDay] = useState<string>()
  const day = selectedDay ?? formatCalendarDate(new Date())
  const actions = (
    <>
      <IconButton
        icon={NotebookPen}
        label={t('notes.mine')}
        onPress={() => navigation.navigate('MyNotes')}
      />
      <NewEventButton day={view === 'month' ? day : undefined} />
    </>
  )
  return (
    <Screen header={<TabHeader title={t('calendar.title')} actions={actions} />}>
      <ListControls>
        <SegmentedControl
          label={t('calendar.view')}
          choices={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </ListControls>
      {view === 'agenda' ? <AgendaView /> : <MonthView day={day} onSelectDay={setSelectedDay} />}
    </Screen>
  )
}
