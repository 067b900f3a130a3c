import { buildCalendar, type CalendarDayMetadata } from '@marceloterreiro/flash-calendar'
import { addMonths } from 'date-fns/addMonths'
import { format } from 'date-fns/format'
import { isThisMonth } from 'date-fns/isThisMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, IconButton, MAX_HEADER_FONT_SCALE, Text, Touchable } from '../../components'
import { formatCalendarDate, parseCalendarDate } from '../../lib/dates'
import { playSelectionHaptic } from '../../lib/haptics'
import { joinCaption } from '../../lib/text'
import { createStyles, radius, size, spacing } from '../../theme'

const DAY_CIRCLE_SIZE = 40

type Props = { selectedDay: string; markedDays: Set<string>; onSelectDay(day: string): void }

function DayCell({
  day,
  selectedDay,
  markedDays,
  onSelectDay,
}: Props & { day: CalendarDayMetadata }) {
  const { t } = useTranslation()
  const styles = useStyles()
  if (day.isDifferentMonth) return <View style={styles.cell} />
  const isSelected = day.id === selectedDay
  const isMarked = markedDays.has(day.id)
  const idleColor = day.isToday ? 'primary' : 'text'
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption(format(day.date, 'EEEE d MMMM'), isMarked && t('calendar.hasPlans'))}
      onPress={() => {
        playSelectionHaptic()
        onSelectDay(day.id)
      }}
      style={styles.cell}
    >
      <View style={[styles.circle, day.isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="control"
          color={isSelected ? 'onTone' : idleColor}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {day.date.getDate()}
        </Text>
      </View>
      <View style={[styles.dot, isMarked && (isSelected ? styles.selectedDot : styles.selected)]} />
    </Touchable>
  )
}

/** The month of `selectedDay`, with a dot under each of `markedDays`. */
export function MonthGrid(props: Props) {
  const { selectedDay, onSelectDay } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const month = startOfMonth(parseCalendarDate(selectedDay))
  const today = formatCalendarDate(new Date())
  const { weeksList } = buildCalendar({
    calendarMonthId: formatCalendarDate(month),
    calendarFirstDayOfWeek: 'monday',
  })

  function moveMonth(offset: number) {
    const next = addMonths(month, offset)
    onSelectDay(isThisMonth(next) ? today : formatCalendarDate(next))
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {format(month, 'MMMM yyyy')}
        </Text>
        {selectedDay !== today && (
          <Touchable onPress={() => onSelectDay(today)} style={styles.todayButton}>
            <Text variant="control" color="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {t('common.dates.today')}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('calendar.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('calendar.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeksList[0]?.map(({ id, date }) => (
          <Text key={id} variant="label" color="muted" style={styles.weekday}>
            {format(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeksList.map((week) => (
        <View key={week[0]?.id} style={styles.row}>
          {week.map((day) => (
            <DayCell key={day.id} day={day} {...props} />
          ))}
        </View>
      ))}
    </Card>
  )
}

const useStyles = createStyles(({ colors, surfaces }) => ({
  card: { padding: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  todayButton: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  weekday: { flex: 1, paddingVertical: spacing.sm, textAlign: 'center' },
  cell: { flex: 1, minHeight: size.touchTarget, alignItems: 'center' },
  circle: {
    width: DAY_CIRCLE_SIZE,
    height: DAY_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    // Android drops the radius of a view whose background is added later, unless it clips.
    overflow: 'hidden',
  },
  dot: { marginTop: -spacing.sm, width: spacing.xs, height: spacing.xs, borderRadius: radius.pill },
  selectedDot: { backgroundColor: colors.onTone },
  today: { backgroundColor: surfaces.primary },
  selected: { backgroundColor: colors.primary },
}))
