// A stand-in for @gorhom/bottom-sheet. The library's own mock shows a sheet's content even while it is closed.
import { useImperativeHandle, useState } from 'react'

export { FlatList as BottomSheetFlatList, ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native'

export const BottomSheetModalProvider = ({ children }) => children

export function BottomSheetModal ({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false)

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss () {
      setIsPresented(false)
      onDismiss()
    }
  }))

  return isPresented ? children : null
}
