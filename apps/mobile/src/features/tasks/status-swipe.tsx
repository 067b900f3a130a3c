import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, Text, Touchable } from '../../components'
import { playSelectionHaptic } from '../../lib/haptics'
import { createStyles, spacing, useTheme } from '../../theme'
import { TASK_STATUSES, type Task, type TaskStatus } from './task'
import { STATUS_ICONS, STATUS_TONES } from './task-status'

const ACTION_WIDTH = 72

type Props = {
  task: Task
  onChange(status: TaskStatus): void
  /** While the actions are revealed, the row must not react to presses. */
  children(isRevealed: boolean): ReactNode
}

/** A swipe to the left reveals the two other statuses. */
export function StatusSwipe({ task, onChange, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { surfaces } = useTheme()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isRevealed, setIsRevealed] = useState(false)

  function renderActions() {
    const statuses = TASK_STATUSES.filter((status) => status !== task.status)
    return (
      <View aria-hidden={!isRevealed} style={styles.actions}>
        {isRevealed &&
          statuses.map((status) => (
            <Touchable
              key={status}
              onPress={() => {
                swipeableRef.current?.close()
                onChange(status)
              }}
              style={[styles.action, { backgroundColor: surfaces[STATUS_TONES[status]] }]}
            >
              <Icon icon={STATUS_ICONS[status]} color={STATUS_TONES[status]} />
              <Text variant="label" color={STATUS_TONES[status]} maxFontSizeMultiplier={1.3}>
                {t(`tasks.statusActions.${status}`)}
              </Text>
            </Touchable>
          ))}
      </View>
    )
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={task.canChangeStatus}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={playSelectionHaptic}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.row}
    >
      {children(isRevealed)}
    </Swipeable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  actions: { width: 2 * ACTION_WIDTH, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}))
