import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { ConnectorLines } from '../../../components/trees/ConnectorLines.js'
import { CARD_HEIGHT, CARD_WIDTH } from '../../../domain/trees/layout/dimensions.js'
import { useTheme } from '../../../theme/index.js'

const LINE_WIDTH = 2
const MIN_SCREEN_LINE_WIDTH = 0.6

const formatCardPath = ({ x, y }) => `M${x - CARD_WIDTH / 2} ${y - CARD_HEIGHT / 2}h${CARD_WIDTH}v${CARD_HEIGHT}h${-CARD_WIDTH}z`

/**
 * The connectors of `region`, and with `outlinedCards` those cards as plain rectangles. An Svg allocates a bitmap of its own
 * size, so this one has the region's size on screen and is scaled back into canvas units.
 */
export const LineLayer = memo(function LineLayer ({ region, connectors, outlinedCards, selectedId }) {
  const { colors } = useTheme()
  const { left, top, right, bottom, scale } = region
  const [width, height] = [right - left, bottom - top]
  const strokeWidth = Math.max(LINE_WIDTH, MIN_SCREEN_LINE_WIDTH / scale)
  return (
    <View aria-hidden style={[styles.layer, { left, top, width: width * scale, height: height * scale, transform: [{ scale: 1 / scale }] }]}>
      <Svg width={width * scale} height={height * scale} viewBox={`${left} ${top} ${width} ${height}`}>
        <ConnectorLines connectors={connectors} color={colors.connector} strokeWidth={strokeWidth} />
        <ConnectorLines connectors={connectors.filter(({ personIds }) => personIds.includes(selectedId))} color={colors.primary} strokeWidth={strokeWidth} />
        {outlinedCards?.length > 0 && <Path d={outlinedCards.map(formatCardPath).join('')} fill={colors.primary} />}
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' }
})
