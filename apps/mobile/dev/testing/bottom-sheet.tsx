// The library's own mock always renders a modal's content. This one renders it while presented.
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react'

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  View as BottomSheetBackdrop,
} from 'react-native'

export const BottomSheetModalProvider = ({ children }: { children: ReactNode }) => children

type Props = { ref: Ref<{ present(): void; dismiss(): void }>; children: ReactNode }

export function BottomSheetModal({ ref, children }: Props) {
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(
    ref,
    () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }),
    [],
  )
  return isPresented ? children : null
}
