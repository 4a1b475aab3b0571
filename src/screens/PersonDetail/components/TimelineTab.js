import { useRouter } from 'expo-router'
import { Timeline } from '../../../components/timeline/Timeline.js'
import { Button } from '../../../components/ui/index.js'
import { getFamilyEvents } from '../../../domain/kinship/closeFamily.js'
import { getFirstName } from '../../../domain/personRules.js'
import { getLifeEvents } from '../../../domain/timeline.js'
import { useCloseFamily } from '../../../hooks/usePeople.js'
import { useTheme } from '../../../theme/index.js'

export function TimelineTab ({ person, header }) {
  const router = useRouter()
  const { spacing } = useTheme()
  const { data: closeFamily = [] } = useCloseFamily(person.id)
  const addButton = (
    <Button
      variant='secondary'
      icon='add'
      label={person.isSelf ? 'Add a memory' : `Add a memory with ${getFirstName(person.name)}`}
      onPress={() => router.push(`/memory/new?personId=${person.id}`)}
      style={{ margin: spacing.gutter }}
    />
  )
  const lifeEvents = [...getFamilyEvents(person, closeFamily), ...getLifeEvents(person)]
  return <Timeline personIds={[person.id]} person={person} lifeEvents={lifeEvents} header={header} footer={addButton} />
}
