import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { MemoryThumbnail } from '../memories/MemoryThumbnail.js'
import { PersonAvatar } from '../people/PersonAvatar.js'

const COUPLE_AVATAR_SCALE = 0.68

/** The memory, the person or the couple of a DigestItem, in a square of `size`. */
export function ItemPicture ({ item: { memory, people }, size }) {
  const styles = useStyles(createStyles)
  if (memory) return <MemoryThumbnail memory={memory} size={size} />
  if (people.length === 1) return <PersonAvatar person={people[0]} size={size} />
  return (
    <View style={{ width: size, height: size }}>
      <PersonAvatar person={people[0]} size={size * COUPLE_AVATAR_SCALE} />
      <View style={styles.partner}><PersonAvatar person={people[1]} size={size * COUPLE_AVATAR_SCALE} /></View>
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  partner: { position: 'absolute', right: -2, bottom: -2, borderRadius: radii.round, borderWidth: 2, borderColor: colors.surface }
})
