import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { MODE_STYLES } from '../../../components/game/modes.js'
import { PersonAvatar } from '../../../components/people/PersonAvatar.js'
import { Button, Card, Icon, Text, getErrorMessage } from '../../../components/ui/index.js'
import { GRID_SIZE, MODE_NAMES, formatScore } from '../../../domain/game/rules.js'
import { useStyles } from '../../../theme/index.js'

const TILE_SIZE = 32
const PREVIEW_TILES = [0, 1, 2, 3, 4, 8, 6, 7, 5]

function FaceGrid ({ people }) {
  const styles = useStyles(createStyles)
  return <View style={styles.art}>{people.map((person) => <PersonAvatar key={person.id} person={person} size={49} />)}</View>
}

function TileGrid ({ people: [person] }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.art}>
      {PREVIEW_TILES.map((tile) => (
        <View key={tile} style={styles.tile}>
          <PersonAvatar person={person} size={TILE_SIZE * GRID_SIZE} style={{ borderRadius: 0, left: -(tile % GRID_SIZE) * TILE_SIZE, top: -Math.floor(tile / GRID_SIZE) * TILE_SIZE }} />
        </View>
      ))}
    </View>
  )
}

export function ModeCard ({ mode, missingPersonCount, bestScore, people, isConnected }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const { tone, description } = MODE_STYLES[mode]
  const canPlay = missingPersonCount === 0
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role='heading' variant='title'>{MODE_NAMES[mode]}</Text>
          <Text variant='secondary'>{canPlay ? description : getErrorMessage({ code: 'too_few_faces', missingPersonCount })}</Text>
          <View style={styles.best}>
            <Icon name='trophy-outline' size={16} color={tone} />
            <Text variant='labelStrong' color={tone}>{bestScore === null ? 'No best score yet' : `Best: ${formatScore(mode, bestScore)}`}</Text>
          </View>
        </View>
        {mode === 'match' ? <FaceGrid people={people} /> : <TileGrid people={people} />}
      </View>
      {canPlay
        ? <Button icon='play' label={`Play ${MODE_NAMES[mode]}`} isDisabled={!isConnected} onPress={() => router.push(`/play/${mode}`)} />
        : <Button icon='images-outline' label='Import photos' onPress={() => router.push('/faces/import')} />}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  best: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  art: { width: 103, flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  tile: { width: TILE_SIZE, height: TILE_SIZE, overflow: 'hidden', borderRadius: 6 }
})
