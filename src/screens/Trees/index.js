import { useRouter } from 'expo-router'
import { FlatList } from 'react-native'
import { EmptyState, Header, IconButton, QueryBoundary, Screen, Skeleton } from '../../components/ui/index.js'
import { useTrees } from '../../hooks/useTrees.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { TreeCard } from './components/TreeCard.js'

export default function Trees () {
  const router = useRouter()
  const { radii } = useTheme()
  const styles = useStyles(createStyles)
  const query = useTrees()
  const createTree = () => router.push('/tree/new')

  function renderTrees (trees) {
    if (trees.length > 0) return <FlatList data={trees} renderItem={({ item }) => <TreeCard tree={item} />} initialNumToRender={3} contentContainerStyle={styles.list} />
    return (
      <EmptyState
        icon='git-network'
        title='Plant your family tree'
        message='Start with yourself, then add parents, partners and children, one at a time.'
        action={{ label: 'Start a tree', onPress: createTree }}
        secondaryAction={{ label: 'Import a tree', onPress: () => router.push('/import') }}
      />
    )
  }

  return (
    <Screen header={<Header title='Trees' leading='menu' trailing={<IconButton icon='add' label='New tree' onPress={createTree} />} />}>
      <QueryBoundary query={query} skeleton={<Skeleton width='auto' height={280} radius={radii.card} style={styles.skeleton} />}>{renderTrees}</QueryBoundary>
    </Screen>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  list: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: sizes.tabScreenInset },
  skeleton: { marginHorizontal: spacing.gutter, marginTop: spacing.sm }
})
