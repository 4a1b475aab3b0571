import { useRouter } from 'expo-router'
import { DayHeading } from '../../components/digest/DayHeading.js'
import { SyncStatusPill } from '../../components/sync/SyncStatusPill.js'
import { EmptyState, Header, QueryBoundary, Screen, SkeletonRows } from '../../components/ui/index.js'
import { getFirstName } from '../../domain/personRules.js'
import { useAccountState, useLibraryQuery, useSyncState, useToday } from '../../hooks/index.js'
import { ProfileButton } from './components/ProfileButton.js'
import { TodayFeed } from './components/TodayFeed.js'

async function isLibraryEmpty ({ records }) {
  const firstRecords = await Promise.all(['person', 'memory'].map((entity) => records.list(entity, { limit: 1 })))
  return firstRecords.flat().length === 0
}

export default function Home () {
  const { user } = useAccountState()
  const today = useToday()
  const query = useLibraryQuery({ key: ['isLibraryEmpty'], topics: ['person', 'memory'], load: isLibraryEmpty })
  const firstName = getFirstName(user.displayName)
  return (
    <Screen header={<Header leading='menu' trailing={<ProfileButton />}><SyncStatusPill isLibraryEmpty={query.data} /></Header>}>
      <QueryBoundary query={query}>
        {(isEmpty) => isEmpty ? <EmptyHome firstName={firstName} today={today} /> : <TodayFeed today={today} />}
      </QueryBoundary>
    </Screen>
  )
}

function EmptyHome ({ firstName, today }) {
  const router = useRouter()
  const { hasSynced, phase } = useSyncState()
  // On a second device the library is empty only until the first page arrives.
  const isAwaitingFirstSync = !hasSynced && phase === 'syncing'
  return (
    <>
      <DayHeading date={today} title={`Welcome, ${firstName}`} />
      {isAwaitingFirstSync
        ? <SkeletonRows />
        : (
          <EmptyState
            icon='leaf'
            title='Add your first person'
            message='Start with someone you never want to forget a story about.'
            action={{ label: 'Add a person', onPress: () => router.push('/person/new') }}
            secondaryAction={{ label: 'Import from contacts', onPress: () => router.push('/import?source=contacts') }}
          />
          )}
    </>
  )
}
