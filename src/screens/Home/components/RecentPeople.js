import { useRouter } from 'expo-router'
import { ScrollView } from 'react-native'
import { PersonBubble } from '../../../components/people/PersonBubble.js'
import { SectionHeader } from '../../../components/ui/index.js'
import { useRecentPeople } from '../../../hooks/usePeople.js'
import { useTheme } from '../../../theme/index.js'

const PERSON_COUNT = 10

export function RecentPeople () {
  const router = useRouter()
  const { spacing } = useTheme()
  const { data: people = [] } = useRecentPeople(PERSON_COUNT)
  if (people.length === 0) return null
  return (
    <>
      <SectionHeader title='Your people' style={{ marginHorizontal: spacing.gutter }} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ paddingHorizontal: spacing.sm }}>
        {people.map((person) => <PersonBubble key={person.id} person={person} onPress={() => router.push(`/person/${person.id}`)} />)}
      </ScrollView>
    </>
  )
}
