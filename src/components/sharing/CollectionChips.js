import { useRouter } from 'expo-router'
import { Chip } from '../ui/index.js'

/** One chip for each collection that a record is shared in. Put them in a wrapping row. */
export function CollectionChips ({ collections }) {
  const router = useRouter()
  return collections.map(({ id, name }) => (
    <Chip key={id} icon='people-outline' label={name} aria-label={`Shared in ${name}`} onPress={() => router.push(`/collection/${id}`)} />
  ))
}
