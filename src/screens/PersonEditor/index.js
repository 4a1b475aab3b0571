import { useLocalSearchParams } from 'expo-router'
import { EditorLoader } from '../../components/EditorLoader.js'
import { usePerson } from '../../hooks/usePeople.js'
import { PersonForm } from './components/PersonForm.js'

export default function PersonEditor () {
  const { id, name } = useLocalSearchParams()
  const query = usePerson(id)
  if (!id) return <PersonForm initialName={name} />
  return <EditorLoader query={query} noun='person'>{(person) => <PersonForm originalPerson={person} />}</EditorLoader>
}
