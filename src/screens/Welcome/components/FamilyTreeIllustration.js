import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg'
import { useTheme } from '../../../theme/index.js'

const LEAF_PATH = 'M0 0C6 -9 19 -9 28 0C19 9 6 9 0 0Z'
const CROWN_CENTER = { x: 180, y: 218 }
const LEAF_COUNT = 112
const GOLDEN_ANGLE_DEGREES = 137.5

/** A sunflower spiral spreads the leaves evenly over the crown, without visible rows. */
const LEAVES = Array.from({ length: LEAF_COUNT }, (_, index) => {
  const degrees = index * GOLDEN_ANGLE_DEGREES
  const distance = Math.sqrt((index + 2) / LEAF_COUNT)
  const x = CROWN_CENTER.x + 122 * distance * Math.cos(degrees * Math.PI / 180)
  const y = CROWN_CENTER.y + 86 * distance * Math.sin(degrees * Math.PI / 180)
  const rotation = Math.atan2(y - 320, x - CROWN_CENTER.x) * 180 / Math.PI + (index % 3 - 1) * 24
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${rotation.toFixed(0)}) scale(${0.8 + index % 4 * 0.1})`
})

const BRANCHES = [
  { path: 'M180 330C178 290 150 280 104 252', width: 7 },
  { path: 'M180 326C184 288 214 278 256 250', width: 7 },
  { path: 'M180 320C180 290 181 270 180 240', width: 9 },
  { path: 'M180 262C172 226 150 204 138 174', width: 5 },
  { path: 'M180 262C188 226 210 204 222 172', width: 5 }
]

const PORTRAITS = [
  { initial: 'K', x: 138, y: 168, radius: 23, tintIndex: 6 },
  { initial: 'I', x: 222, y: 166, radius: 23, tintIndex: 4 },
  { initial: 'R', x: 180, y: 228, radius: 27, tintIndex: 0 },
  { initial: 'M', x: 98, y: 246, radius: 22, tintIndex: 2 },
  { initial: 'N', x: 262, y: 244, radius: 22, tintIndex: 1 }
]

/** A tree on a hill at dusk, with portraits in its crown. It fills its box and crops the sky and the ground. */
export function FamilyTreeIllustration ({ style }) {
  const { avatarTints, fonts, landscape } = useTheme()
  return (
    <View aria-hidden style={style}>
      <Svg width='100%' height='100%' viewBox='0 0 360 480' preserveAspectRatio='xMidYMid slice' style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id='sky' x1='0' y1='0' x2='0' y2='1'>
            <Stop offset='0' stopColor={landscape.skyTop} />
            <Stop offset='0.8' stopColor={landscape.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={480} fill='url(#sky)' />
        <Circle cx={312} cy={130} r={26} fill={landscape.sun} />
        <Path d='M0 338C50 308 90 318 140 342S270 300 360 322V480H0Z' fill={landscape.farHill} />
        <Path d='M0 374C70 346 120 372 190 372S300 344 360 360V480H0Z' fill={landscape.middleHill} />
        <Path d='M0 424C70 410 120 386 180 386S290 404 360 418V480H0Z' fill={landscape.nearHill} />
        <Path d='M26 436l13-46 13 46ZM48 442l10-34 10 34ZM296 440l10-36 10 36ZM312 446l14-52 14 52Z' fill={landscape.trunk} />
        <Path d='M158 396C172 382 173 350 173 312H187C187 350 188 382 202 396Q180 401 158 396Z' fill={landscape.trunk} />
        {BRANCHES.map(({ path, width }) => <Path key={path} d={path} stroke={landscape.trunk} strokeWidth={width} strokeLinecap='round' fill='none' />)}
        {LEAVES.map((transform, index) => (
          <Path key={transform} d={LEAF_PATH} transform={transform} fill={landscape.leaves[index % landscape.leaves.length]} />
        ))}
        {PORTRAITS.map(({ initial, x, y, radius, tintIndex }) => (
          <G key={initial}>
            <Circle cx={x} cy={y} r={radius} fill={avatarTints[tintIndex].background} stroke={landscape.frame} strokeWidth={3} />
            <Text x={x} y={y + radius * 0.35} fontFamily={fonts.serif} fontSize={radius} textAnchor='middle' fill={avatarTints[tintIndex].text}>{initial}</Text>
          </G>
        ))}
      </Svg>
    </View>
  )
}
