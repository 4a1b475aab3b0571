import { ScrollView, View } from 'react-native'

function MeasuredCell ({ onLayout, onFocusCapture, style, children }) {
  const handleLayout = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)
  return <View onLayout={handleLayout} onFocusCapture={onFocusCapture} style={style}>{children}</View>
}

function renderScrollView ({ onScroll, ...props }) {
  return <ScrollView {...props} onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)} />
}

/** A screen that another covers can measure as empty. These FlatList props ignore such measurements, so the list keeps its position. */
export const COVERED_LIST_PROPS = { CellRendererComponent: MeasuredCell, renderScrollComponent: renderScrollView }
