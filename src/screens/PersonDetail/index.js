import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { MissingRecord } from '../../components/MissingRecord.js'
import { useSearchMatch } from '../../components/search/useSearchMatch.js'
import { Header, IconButton, QueryBoundary, Screen, SegmentedControl } from '../../components/ui/index.js'
import { usePerson } from '../../hooks/usePeople.js'
import { useTheme } from '../../theme/index.js'
import { AboutTab } from './components/AboutTab.js'
import { PersonSummary, PersonSummarySkeleton } from './components/PersonSummary.js'
import { PhotosTab } from './components/PhotosTab.js'
import { TimelineTab } from './components/TimelineTab.js'

/** Each tab is a scrolling view that receives `person`, and the `header` to put at its top. */
const TABS = [
  { value: 'timeline', label: 'Timeline', Content: TimelineTab },
  { value: 'photos', label: 'Photos', Content: PhotosTab },
  { value: 'about', label: 'About', Content: AboutTab }
]

/** A search result that matched one of these opens on the About tab. */
const ABOUT_FIELD_NAMES = ['birthName', 'birthPlace', 'notes', 'tag', 'phone', 'email', 'address']

export default function PersonDetail () {
  const router = useRouter()
  const { id } = useLocalSearchParams()
  const query = usePerson(id)
  const editButton = query.data?.canEdit && <IconButton icon='create-outline' label='Edit person' onPress={() => router.push(`/person/${id}/edit`)} />
  return (
    <Screen header={<Header trailing={editButton} />}>
      <QueryBoundary query={query} skeleton={<PersonSummarySkeleton />}>
        {(person) => person ? <PersonTabs person={person} /> : <MissingRecord noun='person' />}
      </QueryBoundary>
    </Screen>
  )
}

function PersonTabs ({ person }) {
  const { spacing } = useTheme()
  const searchMatch = useSearchMatch()
  const [tabName, setTabName] = useState(ABOUT_FIELD_NAMES.includes(searchMatch.fieldName) ? 'about' : 'timeline')
  const { Content } = TABS.find((tab) => tab.value === tabName)
  const header = (
    <View style={{ gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg }}>
      <PersonSummary person={person} />
      <SegmentedControl role='tab' label='Sections' options={TABS} value={tabName} onChange={setTabName} />
    </View>
  )
  return <Content person={person} header={header} />
}
