import { useLocalSearchParams } from 'expo-router'
import { EditorLoader } from '../../components/EditorLoader.js'
import { useToday } from '../../hooks/index.js'
import { useMemory } from '../../hooks/useMemories.js'
import { MemoryForm } from './components/MemoryForm.js'

export default function MemoryEditor () {
  const { id, personId, title = '' } = useLocalSearchParams()
  const today = useToday()
  const query = useMemory(id)
  if (!id) return <MemoryForm initialValues={{ type: 'moment', title, body: '', date: today, personIds: personId ? [personId] : [], media: [] }} />
  return <EditorLoader query={query} noun='memory'>{(memory) => <MemoryForm initialValues={memory} originalMemory={memory} />}</EditorLoader>
}
