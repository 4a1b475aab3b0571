import { useRouter } from 'expo-router'
import { useState } from 'react'
import { ActionBar } from '../../components/faces/ActionBar.js'
import { GroupTile } from '../../components/faces/GroupTile.js'
import { QueueStatus } from '../../components/faces/QueueStatus.js'
import { TileGrid, TileGridSkeleton } from '../../components/faces/TileGrid.js'
import { toggleId } from '../../components/people/PersonPickerSheet.js'
import { EmptyState, Header, IconButton, QueryBoundary, Screen, Text } from '../../components/ui/index.js'
import { useAction, useBackButton, useConfirm, useLibrary } from '../../hooks/index.js'
import { useFaceGroups } from '../../hooks/useFaces.js'
import { useStyles } from '../../theme/index.js'
import { LibraryFilters } from './components/LibraryFilters.js'
import { ReviewCard } from './components/ReviewCard.js'
import { filterGroups } from './filterGroups.js'

export default function FaceLibrary () {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const { faces } = useLibrary()
  const confirm = useConfirm()
  const query = useFaceGroups()
  const [filters, setFilters] = useState({ status: 'all', queryText: '' })
  // null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null)
  const selectedGroups = selectedIds?.flatMap((id) => query.data.groups.find((group) => group.id === id) ?? [])
  const endSelection = () => setSelectedIds(null)
  const openImport = () => router.push('/faces/import')
  useBackButton(selectedIds !== null, endSelection)

  const mergeSelection = useAction(async () => {
    const targetGroup = selectedGroups.find((group) => group.person) ?? selectedGroups[0]
    const message = targetGroup.person ? `Every face in them will be tagged as ${targetGroup.person.name}.` : 'They will become one unnamed group.'
    if (!await confirm({ title: 'Are these the same person?', message, confirmLabel: 'Merge' })) return
    await faces.mergeGroups(selectedGroups, targetGroup)
    endSelection()
  })

  const renderTile = (group) => (
    <GroupTile
      group={group}
      unnamedLabel='Unnamed'
      isSelected={selectedIds?.includes(group.id)}
      onPress={() => selectedIds ? setSelectedIds(toggleId(selectedIds, group.id)) : router.push(`/faces/group/${group.id}`)}
      onLongPress={() => setSelectedIds(toggleId(selectedIds ?? [], group.id))}
    />
  )

  function renderGroups ({ groups }) {
    if (groups.length === 0) {
      return <EmptyState icon='happy' title='Put names to faces' message='Bring in an old album, and name everyone in it in an evening.' action={{ label: 'Import photos', onPress: openImport }} />
    }
    const isFiltered = filters.status !== 'all' || filters.queryText !== ''
    return (
      <>
        <LibraryFilters filters={filters} onChange={setFilters} onSelect={selectedIds ? undefined : () => setSelectedIds([])} />
        <TileGrid
          items={filterGroups(groups, filters)}
          renderTile={renderTile}
          ListHeaderComponent={isFiltered ? null : <ReviewCard groups={groups} />}
          ListEmptyComponent={<Text color='textSecondary' align='center' style={styles.empty}>No faces match. Try another name or filter.</Text>}
        />
      </>
    )
  }

  const header = selectedGroups
    ? <Header title={`${selectedGroups.length} selected`} leading='close' onLeadingPress={endSelection} hasSyncBanner={false} />
    : <Header title='Faces' leading='menu' trailing={<IconButton icon='add' label='Import an album' onPress={openImport} />} hasSyncBanner={false} />
  return (
    <Screen header={header}>
      <QueueStatus />
      <QueryBoundary query={query} skeleton={<TileGridSkeleton />}>{renderGroups}</QueryBoundary>
      {selectedGroups && <ActionBar buttons={[{ label: 'Merge into one person', icon: 'git-merge-outline', isDisabled: selectedGroups.length < 2, onPress: mergeSelection.run }]} />}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  empty: { padding: spacing.xxl }
})
