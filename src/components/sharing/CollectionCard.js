import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { joinDetails } from '../../domain/personText.js'
import { useCollectionSummary } from '../../hooks/useCollections.js'
import { useStyles } from '../../theme/index.js'
import { MediaImage } from '../media/MediaImage.js'
import { Card, Icon, Text, formatCount } from '../ui/index.js'
import { RoleBadge } from './RoleBadge.js'

/** Returns "12 memories · 3 members", or "23 people · Only you". */
export function getCollectionSubtitle ({ kind, members }, summary) {
  const memberCount = members.filter((member) => member.state === 'active').length
  const contentText = summary && (kind === 'tree' ? formatCount(summary.personCount, 'person', 'people') : formatCount(summary.memoryCount, 'memory', 'memories'))
  return joinDetails([kind === 'tree' && 'Family tree', contentText, memberCount > 1 ? formatCount(memberCount, 'member') : 'Only you'])
}

export function CollectionCard ({ collection }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const { data: summary } = useCollectionSummary(collection.id)
  return (
    <Card isPadded={false} onPress={() => router.push(`/collection/${collection.id}`)}>
      <View style={styles.strip}>
        {summary?.pictures.map((media, index) => (
          <View key={media.id} style={[styles.picture, index === 0 && collection.kind !== 'tree' && styles.cover]}><MediaImage media={media} /></View>
        ))}
        {summary?.pictures.length === 0 && (
          <View style={styles.placeholder}><Icon name={collection.kind === 'tree' ? 'git-network-outline' : 'albums-outline'} size={40} color='primary' /></View>
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant='name' numberOfLines={2}>{collection.details.name}</Text>
          <Text variant='secondary'>{collection.problem ? 'Sharing is paused' : getCollectionSubtitle(collection, summary)}</Text>
        </View>
        <RoleBadge role={collection.role} />
      </View>
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  strip: { height: 116, flexDirection: 'row', gap: 2 },
  picture: { flex: 1 },
  cover: { flex: 2 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryContainer },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1 }
})
