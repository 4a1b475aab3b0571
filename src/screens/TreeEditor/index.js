import { useLocalSearchParams } from 'expo-router'
import { EditorLoader } from '../../components/EditorLoader.js'
import { useTree } from '../../hooks/useTrees.js'
import { TreeForm } from './components/TreeForm.js'

export default function TreeEditor () {
  const { id } = useLocalSearchParams()
  const query = useTree(id)
  if (!id) return <TreeForm />
  return <EditorLoader query={query} noun='tree'>{(tree) => <TreeForm originalTree={tree} />}</EditorLoader>
}
