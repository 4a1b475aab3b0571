import { View } from 'react-native'
import { Skeleton } from '../../../components/ui/index.js'
import { BLOCK_GAP, CARD_HEIGHT, CARD_WIDTH, ROW_GAP } from '../../../domain/trees/layout/dimensions.js'
import { useStyles, useTheme } from '../../../theme/index.js'

const CARD_COUNTS_BY_ROW = [2, 3, 1]

export function CanvasSkeleton () {
  const { radii } = useTheme()
  const styles = useStyles(createStyles)
  return CARD_COUNTS_BY_ROW.map((cardCount) => (
    <View key={cardCount} style={styles.row}>
      {Array.from({ length: cardCount }, (_, index) => <Skeleton key={index} width={CARD_WIDTH} height={CARD_HEIGHT} radius={radii.card} />)}
    </View>
  ))
}

const createStyles = () => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: BLOCK_GAP / 2, paddingVertical: ROW_GAP / 4 }
})
