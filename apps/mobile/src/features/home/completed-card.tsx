import { format } from 'date-fns/format'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts'
import { Badge, Card, Text, Touchable } from '../../components'
import { parseCalendarDate } from '../../lib/dates'
import { spacing, useTheme } from '../../theme'
import type { PersonalDashboard } from './queries'

const CHART_HEIGHT = 76
const POINT_RADIUS = 5
const MIDDLE_LABEL_INDEX = 3

type Weeks = PersonalDashboard['completedByWeek']

function WeeklyChart({ counts, width }: { counts: number[]; width: number }) {
  const { colors } = useTheme()
  const inset = POINT_RADIUS + 1
  const maxCount = Math.max(...counts, 1)
  // The chart clips at its baseline, so the line is raised to keep a point at zero whole.
  const offset = maxCount / 10
  return (
    <LineChart
      data={counts.map((value, index) => ({
        value: value + offset,
        hideDataPoint: index < counts.length - 1,
      }))}
      width={width}
      height={CHART_HEIGHT}
      maxValue={maxCount + offset}
      spacing={(width - 2 * inset) / (counts.length - 1)}
      initialSpacing={inset}
      endSpacing={0}
      areaChart
      color={colors.primary}
      thickness={3}
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.3}
      endOpacity={0}
      dataPointsColor={colors.primary}
      dataPointsRadius={POINT_RADIUS}
      hideAxesAndRules
      hideYAxisText
      yAxisLabelWidth={0}
      xAxisLabelsHeight={0}
      disableScroll
    />
  )
}

export function CompletedCard({ weeks, onPress }: { weeks: Weeks; onPress(): void }) {
  const { t } = useTranslation()
  const [chartWidth, setChartWidth] = useState(0)
  const counts = weeks.map(({ taskCount }) => taskCount)
  const [lastWeekCount = 0, count = 0] = counts.slice(-2)
  const label = t('home.cards.completed_this_week')
  const weekLabels = weeks.map(({ weekStart }) => format(parseCalendarDate(weekStart), 'd MMM'))

  return (
    <Touchable
      aria-label={`${label}: ${count}. ${t('home.chartSummary', { counts: counts.join(', ') })}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="headline">{count}</Text>
          </View>
          {count > lastWeekCount && (
            <Badge
              label={t('home.moreThanLastWeek', { count: count - lastWeekCount })}
              tone="success"
              icon={TrendingUp}
            />
          )}
          {count <= lastWeekCount && lastWeekCount > 0 && (
            <Badge label={t('home.lastWeek', { count: lastWeekCount })} />
          )}
        </View>
        <View
          onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {chartWidth > 0 && <WeeklyChart counts={counts} width={chartWidth} />}
        </View>
        <View style={styles.axis}>
          {[weekLabels[0], weekLabels[MIDDLE_LABEL_INDEX], t('home.thisWeek')].map((text) => (
            <Text key={text} variant="micro" color="muted" maxFontSizeMultiplier={1.4}>
              {text}
            </Text>
          ))}
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  chart: { height: CHART_HEIGHT + spacing.md, pointerEvents: 'none' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
})
