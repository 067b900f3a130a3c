import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, duration, radius, spacing } from '../theme'
import { IconButton } from './icon-button'
import { Text } from './text'

const TALL_SNAP_POINTS = ['92%']

type Props = {
  isOpen: boolean
  onClose(): void
  title?: string
  /** A tall sheet has a fixed height and scrolls its own list. Others fit their content. */
  isTall?: boolean
  /** Leaves drags to the content, such as a picker wheel. */
  hasOwnGestures?: boolean
  children: ReactNode
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  )
}

function SheetModal({ isOpen, onClose, title, isTall, hasOwnGestures, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)
  // The library calls onDismiss after the closing animation, with the props of an earlier render.
  const latestProps = useRef({ isOpen, onClose })
  latestProps.current = { isOpen, onClose }

  useEffect(() => {
    if (!isOpen) return
    const modal = modalRef.current
    Keyboard.dismiss()
    modal?.present()
    return () => modal?.dismiss()
  }, [isOpen])

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latestProps.current.onClose()
      return true
    })
    return () => subscription.remove()
  }, [isOpen])

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.content, isTall && styles.tall]}
    >
      {title && (
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} variant="plain" label={t('common.close')} onPress={onClose} />
        </View>
      )}
      {children}
      <View style={{ height: Math.max(insets.bottom, spacing.sm) }} />
    </View>
  )

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enableContentPanningGesture={!hasOwnGestures}
      animationConfigs={{ duration: duration.slow }}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => latestProps.current.isOpen && latestProps.current.onClose()}
    >
      {isTall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  )
}

/**
 * The one bottom sheet, for pickers and menus. Its children mount anew on each opening, outside the
 * screen: they get the app's contexts, but not the screen's navigation or form.
 */
export function Sheet(props: Props) {
  // Each opening gets its own modal, so that it cannot race with the closing of the previous one.
  const [opening, setOpening] = useState({ count: 0, isOpen: false })
  if (props.isOpen !== opening.isOpen) {
    setOpening({ count: opening.count + (props.isOpen ? 1 : 0), isOpen: props.isOpen })
  }
  return opening.count > 0 ? <SheetModal key={opening.count} {...props} /> : null
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 36, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  title: { flex: 1 },
}))
