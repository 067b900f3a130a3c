import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { duration } from '../../theme'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5

/** Zooms its children by pinch and double tap, and pans them while zoomed. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const frame = useSharedValue({ width: 0, height: 0 })
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 })

  /** Keeps the content's edges outside the frame. */
  function clampTransform(scale: number, x: number, y: number) {
    'worklet'
    const maxX = (frame.get().width * (scale - 1)) / 2
    const maxY = (frame.get().height * (scale - 1)) / 2
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
  }

  /** The content under the focal point stays under it. */
  function getZoomedTransform(targetScale: number, focalX: number, focalY: number) {
    'worklet'
    const current = transform.get()
    const scale = clamp(targetScale, 1, MAX_SCALE)
    const ratio = scale / current.scale
    const x = focalX - frame.get().width / 2
    const y = focalY - frame.get().height / 2
    return clampTransform(scale, x - (x - current.x) * ratio, y - (y - current.y) * ratio)
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getZoomedTransform(transform.get().scale * scaleChange, focalX, focalY))
  })
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get()
      transform.set(clampTransform(scale, x + changeX, y + changeY))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE
      transform.set(withTiming(getZoomedTransform(scale, x, y), { duration: duration.normal }))
    })

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          frame.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
        }}
        style={styles.frame}
      >
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
})
