import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { TreePreview } from '../../../components/trees/TreePreview.js'
import { useTreeActions } from '../../../components/trees/useTreeActions.js'
import { Card, formatCount, IconButton, Text } from '../../../components/ui/index.js'
import { useActionMenu } from '../../../hooks/index.js'
import { useTreePreview } from '../../../hooks/useTrees.js'
import { useStyles } from '../../../theme/index.js'

export function TreeCard ({ tree }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const openActionMenu = useActionMenu()
  const listTreeActions = useTreeActions()
  const { data: preview } = useTreePreview(tree.id)
  const openMenu = () => openActionMenu({ title: tree.name, actions: listTreeActions(tree) })
  return (
    <View>
      <Card isPadded={false} onPress={() => router.push(`/tree/${tree.id}`)} onLongPress={openMenu}>
        <TreePreview preview={preview} />
        <View style={styles.caption}>
          <Text variant='name' numberOfLines={2}>{tree.name}</Text>
          {preview && <Text variant='secondary'>{preview.personCount > 0 ? formatCount(preview.personCount, 'person', 'people') : 'Nobody here yet'}</Text>}
        </View>
      </Card>
      <IconButton icon='ellipsis-horizontal' label={`Options for ${tree.name}`} variant='plain' onPress={openMenu} style={styles.menuButton} />
    </View>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  caption: { minHeight: 72, justifyContent: 'center', paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: sizes.touchTarget + spacing.lg },
  menuButton: { position: 'absolute', right: spacing.sm, bottom: 14 }
})
