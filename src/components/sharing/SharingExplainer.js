import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Card, Icon, Text } from '../ui/index.js'

const VISIBLE_ITEMS_BY_KIND = {
  memories: ['The titles, dates and stories you add', 'Their photos, videos, recordings and captions', 'The names of the people in them'],
  tree: ['The tree, and how everyone is related', 'Each person’s names, gender, dates and place of birth', 'Their portraits']
}
const PRIVATE_ITEMS = ['Your notes, tags and contact details', 'Your reminders', 'Face tags and face data']
const FOOTNOTES_BY_KIND = {
  memories: 'Photos go without their location. A video can hold the place where it was filmed.',
  tree: 'Memories are not shared with a tree. Put those in a collection.'
}

function ItemList ({ title, items, icon, tone }) {
  const styles = useStyles(createStyles)
  return (
    <Card tone={tone} style={styles.list}>
      <Text role='heading' variant='overline' color={tone}>{title}</Text>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon name={icon} size={18} color={tone} />
          <Text variant='label' style={styles.itemText}>{item}</Text>
        </View>
      ))}
    </Card>
  )
}

/** Says exactly what members of a collection of `kind` will see. */
export function SharingExplainer ({ kind }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.list}>
      <ItemList title='Members will see' items={VISIBLE_ITEMS_BY_KIND[kind]} icon='eye-outline' tone='primary' />
      <ItemList title='Always private' items={PRIVATE_ITEMS} icon='lock-closed-outline' tone='secondary' />
      <Text variant='secondary'>{FOOTNOTES_BY_KIND[kind]}</Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 }
})
