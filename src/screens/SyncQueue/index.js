import { SectionList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formatCount, Header, QueryBoundary, Screen, SectionHeader, Text } from '../../components/ui/index.js'
import { useSyncState } from '../../hooks/index.js'
import { useUploads } from '../../hooks/useUploads.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { OtherVersionCard } from './components/OtherVersionCard.js'
import { PendingChangeRow } from './components/PendingChangeRow.js'
import { SyncOverview } from './components/SyncOverview.js'
import { UploadRow } from './components/UploadRow.js'
import { useQueueQuery } from './useQueueQuery.js'

export default function SyncQueue () {
  const query = useQueueQuery()
  return (
    <Screen header={<Header title='Sync' hasSyncBanner={false} />}>
      <QueryBoundary query={query}>{(queue) => <QueueList {...queue} />}</QueryBoundary>
    </Screen>
  )
}

function QueueList ({ pendingChanges, otherVersions, personNamesById }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const unlistedCount = useSyncState().pendingCount - pendingChanges.length
  const uploads = useUploads()
  const sections = [
    {
      key: 'otherVersions',
      title: 'Other versions',
      data: otherVersions,
      renderItem: ({ item }) => <OtherVersionCard otherVersion={item} personNamesById={personNamesById} />
    },
    { key: 'uploads', title: 'Photos, videos and recordings', data: uploads, renderItem: ({ item }) => <UploadRow upload={item} /> },
    {
      key: 'pendingChanges',
      title: 'Waiting to sync',
      data: pendingChanges,
      renderItem: ({ item }) => <PendingChangeRow change={item} personNamesById={personNamesById} />
    }
  ].filter((section) => section.data.length > 0)

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ entity, id, mediaId }) => mediaId ?? `${entity}:${id}`}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      ListHeaderComponent={<SyncOverview isProminent={sections.length === 0} />}
      ListFooterComponent={<View>{unlistedCount > 0 && <Text variant='secondary' align='center'>and {formatCount(unlistedCount, 'more change')}</Text>}</View>}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    />
  )
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter }
})
