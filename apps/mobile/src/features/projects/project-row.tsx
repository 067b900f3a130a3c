import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AvatarStack, Badge, ProgressBar, Text, Touchable } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { spacing } from '../../theme'
import { formatCompletion } from './format'
import type { ProjectSummary } from './queries'

// Fixed widths line up the bars of all rows.
const PERCENT_WIDTH = 40
const MEMBERS_WIDTH = 110

export function ProjectRow({ project }: { project: ProjectSummary }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const caption = joinCaption(...project.keywords) || project.description
  return (
    <Touchable
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.titles}>
          <Text variant="rowTitle" numberOfLines={2}>
            {project.name}
          </Text>
          {caption ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
        {project.overdueTaskCount > 0 && (
          <Badge
            label={t('projects.overdueCount', { count: project.overdueTaskCount })}
            tone="danger"
          />
        )}
      </View>
      <View style={styles.line}>
        <ProgressBar percent={project.completionPercent ?? 0} />
        <Text variant="caption" color="muted" style={styles.percent}>
          {formatCompletion(project.completionPercent)}
        </Text>
        <View style={styles.members}>
          <AvatarStack people={project.members} totalCount={project.memberCount} />
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
  percent: { minWidth: PERCENT_WIDTH, textAlign: 'right' },
  members: { width: MEMBERS_WIDTH, alignItems: 'flex-end' },
})
