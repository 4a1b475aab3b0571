import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Pattern, Rect } from 'react-native-svg'
import { useTheme } from '../../theme/index.js'

const DOT_SPACING = 20

/** The dotted paper behind a tree. It fills its parent. */
export function DotGrid () {
  const { colors } = useTheme()
  const patternId = useId()
  return (
    <Svg aria-hidden width='100%' height='100%' style={StyleSheet.absoluteFill}>
      <Pattern id={patternId} width={DOT_SPACING} height={DOT_SPACING} patternUnits='userSpaceOnUse'>
        <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={colors.connector} opacity={0.5} />
      </Pattern>
      <Rect width='100%' height='100%' fill={`url(#${patternId})`} />
    </Svg>
  )
}
