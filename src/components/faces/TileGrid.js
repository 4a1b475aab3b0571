import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStyles, useTheme } from '../../theme/index.js'
import { Skeleton } from '../ui/index.js'

const COLUMN_COUNT = 3

/** A scrolling grid of three columns. Each item needs an `id`. Also takes the props of FlashList. */
export function TileGrid ({ items, renderTile, ...props }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <FlashList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderTile(item, index)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom: insets.bottom + spacing.xl }}
      {...props}
    />
  )
}

export function TileGridSkeleton () {
  const { radii } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: 3 * COLUMN_COUNT }, (value, index) => <Skeleton key={index} width='31%' height={112} radius={radii.thumbnail} />)}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  header: { paddingHorizontal: spacing.xs },
  cell: { padding: spacing.xs },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.lg, padding: spacing.gutter }
})
