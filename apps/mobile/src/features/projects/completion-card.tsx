import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { PieChart } from 'react-native-gifted-charts'
import { Card, Text } from '../../components'
import { radius, spacing, useTheme } from '../../theme'
import { STATUS_TONES } from '../tasks/task-status'
import { formatCompletion } from './format'
import type { ProjectDashboard } from './queries'

const LEGEND_ORDER = ['done', 'in_progress', 'todo'] as const
const OUTER_RADIUS = 62
const INNER_RADIUS = 46

/** The donut of tasks by status. Its legend is its text summary. */
export function CompletionCard({ dashboard }: { dashboard: ProjectDashboard }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const counts = dashboard.taskCountByStatus
  const completion = formatCompletion(dashboard.completionPercent)
  const slices = LEGEND_ORDER.filter((status) => counts[status] > 0).map((status) => ({
    value: counts[status],
    color: colors[STATUS_TONES[status]],
  }))

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('projects.overview.completion', { value: completion })}
      >
        <PieChart
          data={slices.length > 0 ? slices : [{ value: 1, color: colors.field }]}
          donut
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={slices.length > 1 ? spacing.xxs : 0}
        />
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <Text variant="title" allowFontScaling={false}>
            {completion}
          </Text>
          <Text variant="micro" color="muted" allowFontScaling={false}>
            {t('projects.overview.complete')}
          </Text>
        </View>
      </View>
      <View style={styles.legend}>
        {LEGEND_ORDER.map((status) => (
          <View key={status} accessible style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: colors[STATUS_TONES[status]] }]} />
            <Text style={styles.legendLabel}>{t(`tasks.statuses.${status}`)}</Text>
            <Text variant="rowTitle">{counts[status]}</Text>
          </View>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  center: { alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, gap: spacing.md },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flexGrow: 1 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
})
