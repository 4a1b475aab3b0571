import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useTheme } from '../../theme/index.js'

/** Darkens the bottom of its parent, so that white text is legible on any photo. */
export function PhotoScrim () {
  const { colors } = useTheme()
  const gradientId = useId().replace(/\W/g, '')
  return (
    <Svg aria-hidden width='100%' height='100%' style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1='0' y1='0' x2='0' y2='1'>
          <Stop offset='0.35' stopColor={colors.photoScrim} stopOpacity={0} />
          <Stop offset='0.75' stopColor={colors.photoScrim} stopOpacity={0.6} />
          <Stop offset='1' stopColor={colors.photoScrim} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Rect width='100%' height='100%' fill={`url(#${gradientId})`} />
    </Svg>
  )
}
