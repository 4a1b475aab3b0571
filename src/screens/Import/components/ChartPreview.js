import { Image } from 'expo-image'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { Text, Touchable } from '../../../components/ui/index.js'
import { useStyles, useTheme } from '../../../theme/index.js'

const MIN_BOX_WIDTH = 56
const MAX_PHOTO_WIDTH = 2400

/** Shows the suggested people and links over the photo. A crowded chart is enlarged until its names can be read, and scrolls sideways. */
export function ChartPreview ({ review: { draft, includedPeopleById, availableRelations }, onPressPerson }) {
  const { colors, sizes, spacing } = useTheme()
  const styles = useStyles(createStyles)
  const { width: windowWidth } = useWindowDimensions()
  const meanBoxWidth = draft.people.reduce((sum, { box }) => sum + box.w, 0) / draft.people.length
  const width = Math.max(windowWidth - 2 * spacing.gutter, Math.min(MIN_BOX_WIDTH / meanBoxWidth, MAX_PHOTO_WIDTH))
  const height = width / draft.photo.aspectRatio

  function getCenter (personId) {
    const { box } = includedPeopleById.get(personId)
    return { x: (box.x + box.w / 2) * width, y: (box.y + box.h / 2) * height }
  }

  function renderLink ({ id, relation }) {
    const [from, to] = [relation.fromPersonId, relation.toPersonId].map(getCenter)
    return <Line key={id} x1={from.x} y1={from.y} x2={to.x} y2={to.y} stroke={relation.kind === 'parent' ? colors.primary : colors.secondary} strokeWidth={1.5} strokeOpacity={0.6} />
  }

  function renderPerson (person) {
    const { x, y, w, h } = person.box
    return (
      <Touchable
        key={person.id}
        aria-label={`${person.name}, in the photo`}
        hitSlop={Math.max(sizes.touchTarget - h * height, 0) / 2}
        onPress={() => onPressPerson(person)}
        style={[styles.box, { left: x * width, top: y * height, width: w * width, minHeight: h * height }, !person.isIncluded && styles.excludedBox]}
      >
        {person.isIncluded && <Text variant='caption' color='textPrimary' align='center' numberOfLines={2} allowFontScaling={false}>{person.name}</Text>}
      </Touchable>
    )
  }

  return (
    <ScrollView horizontal style={styles.frame}>
      <View style={{ width, height }}>
        <Image source={{ uri: draft.photo.uri }} cachePolicy='memory' contentFit='fill' aria-hidden style={StyleSheet.absoluteFill} />
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>{availableRelations.filter((item) => item.isIncluded).map(renderLink)}</Svg>
        {draft.people.map(renderPerson)}
      </View>
    </ScrollView>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  frame: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  box: { position: 'absolute', justifyContent: 'center', borderRadius: spacing.xs, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  excludedBox: { borderColor: colors.connector, borderStyle: 'dashed', backgroundColor: colors.transparent }
})
