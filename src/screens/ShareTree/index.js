import { Redirect, useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'
import { MissingRecord } from '../../components/MissingRecord.js'
import { SharingExplainer } from '../../components/sharing/SharingExplainer.js'
import { Button, FormScreen, Header, QueryBoundary, Screen, Text } from '../../components/ui/index.js'
import { useAction, useLibrary } from '../../hooks/index.js'
import { useTree } from '../../hooks/useTrees.js'

export default function ShareTree () {
  const router = useRouter()
  const { id } = useLocalSearchParams()
  const { collections } = useLibrary()
  const [isStarted, setIsStarted] = useState(false)
  const query = useTree(id)
  const tree = query.data

  const shareTree = useAction(async () => {
    setIsStarted(true)
    router.replace(`/collection/${await collections.shareTree(id)}/members`)
  })

  if (!tree) return <Screen header={<Header />}><QueryBoundary query={query}>{() => <MissingRecord noun='tree' />}</QueryBoundary></Screen>
  if (tree.collections.length > 0 && !isStarted) return <Redirect href={`/collection/${tree.collections[0].id}`} />
  return (
    <FormScreen header={<Header title='Share this tree' />} footer={<Button label='Share and choose members' isLoading={shareTree.isPending} onPress={shareTree.run} />}>
      <Text role='heading' variant='display'>{tree.name}</Text>
      <Text color='textSecondary'>Invite relatives to explore it, or to help it grow. You can stop sharing whenever you like, and you keep the whole tree.</Text>
      <SharingExplainer kind='tree' />
    </FormScreen>
  )
}
