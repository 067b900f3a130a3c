import ListPlus from 'lucide-react-native/icons/list-plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, loadNextPage, RowGroup, Section, Text } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { createStyles, size, spacing } from '../../theme'
import { useProject } from '../projects/queries'
import { useTasks } from '../tasks/queries'
import { TaskRow } from '../tasks/task-row'
import { buildTaskText } from './lines'
import type { Note } from './note'

export const TASK_BAR_HEIGHT = size.touchTarget + 2 * spacing.sm

/** The tasks that were made from the note. Renders nothing while there are none. */
export function NoteTasks({ noteId, isStored }: { noteId: string; isStored: boolean }) {
  const { t } = useTranslation()
  const tasks = useTasks({ noteId }, { enabled: isStored })
  if (!tasks.data?.length) return null
  return (
    <Section title={t('notes.tasks')}>
      <RowGroup>
        {tasks.data.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {tasks.hasNextPage && (
          <Button
            label={t('calendar.showMore')}
            variant="ghost"
            onPress={() => loadNextPage(tasks)}
          />
        )}
      </RowGroup>
    </Section>
  )
}

/** Returns the function that opens the task form with a line of `note`. */
function useCreateTaskFromLine(note: Note, saveInput: () => Promise<void>) {
  const navigation = useAppNavigation()
  const project = useProject(note.projectId).data
  return async (line: string): Promise<void> => {
    // The note must be in the outbox before the task that refers to it.
    await saveInput()
    const sharedWithProjectId = note.visibility === 'shared' ? project?.id : undefined
    const draft = { ...buildTaskText(line), source: { sourceNoteId: note.id }, sharedWithProjectId }
    navigation.navigate('TaskForm', { project: project?.archived ? undefined : project, draft })
  }
}

type BarProps = { note: Note; line: string; saveInput(): Promise<void> }

/** Stays above the keyboard, and offers to make a task of the line at the cursor. */
export function TaskBar({ note, line, saveInput }: BarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const createTask = useCreateTaskFromLine(note, saveInput)
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.bar, { paddingBottom: bottom + spacing.sm }]}>
        <Text
          variant="caption"
          color={line ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.line}
        >
          {line ? t('notes.quotedLine', { line }) : t('notes.selectLine')}
        </Text>
        <Button
          label={t('tasks.create')}
          icon={ListPlus}
          variant={line ? 'primary' : 'outline'}
          isCompact
          disabled={!line}
          onPress={() => createTask(line)}
        />
      </View>
    </KeyboardStickyView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
}))
