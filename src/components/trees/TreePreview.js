import { useMemo, useState } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import { CARD_WIDTH } from '../../domain/trees/layout/dimensions.js'
import { layoutTree } from '../../domain/trees/layoutTree.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { PersonAvatar } from '../people/PersonAvatar.js'
import { IconDisc } from '../ui/index.js'
import { ConnectorLines } from './ConnectorLines.js'
import { DotGrid } from './DotGrid.js'

const PREVIEW_HEIGHT = 208
const PADDING = 16
const MAX_SCALE = 0.55

/** A decorative miniature of the people around a tree's root. @param {{ preview?: { people: object[], relations: object[] } }} props */
export function TreePreview ({ preview }) {
  const styles = useStyles(createStyles)
  const [width, setWidth] = useState(0)
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.preview}>
      <DotGrid />
      {preview?.people.length === 0 && <IconDisc icon='git-network-outline' size={72} />}
      {preview?.people.length > 0 && width > 0 && <Miniature graph={preview} availableWidth={width - 2 * PADDING} />}
    </View>
  )
}

function Miniature ({ graph, availableWidth }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { positions, connectors, bounds } = useMemo(() => layoutTree(graph), [graph])
  const [width, height] = [bounds.right - bounds.left, bounds.bottom - bounds.top]
  const scale = Math.min(MAX_SCALE, availableWidth / width, (PREVIEW_HEIGHT - 2 * PADDING) / height)
  const avatarSize = CARD_WIDTH * scale
  return (
    <View>
      <Svg width={width * scale} height={height * scale} viewBox={`${bounds.left} ${bounds.top} ${width} ${height}`}>
        <ConnectorLines connectors={connectors} color={colors.connector} strokeWidth={1.5 / scale} />
      </Svg>
      {graph.people.map((person) => {
        const { x, y } = positions.get(person.id)
        const offset = { left: (x - bounds.left) * scale - avatarSize / 2, top: (y - bounds.top) * scale - avatarSize / 2 }
        return <PersonAvatar key={person.id} person={person} size={avatarSize} style={[styles.avatar, offset]} />
      })}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  preview: { height: PREVIEW_HEIGHT, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  avatar: { position: 'absolute' }
})
