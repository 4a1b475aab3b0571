import { useLocalSearchParams } from 'expo-router'
import { InvitationCard } from '../../components/sharing/InvitationCard.js'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { Header, Screen } from '../../components/ui/index.js'
import { useCollection } from '../../hooks/useCollections.js'
import { CollectionContent } from './components/CollectionContent.js'
import { CollectionMenuButton } from './components/CollectionMenuButton.js'

export default function CollectionDetail () {
  const { id } = useLocalSearchParams()
  const collection = useCollection(id)
  if (collection?.state !== 'active') {
    return <Screen isScrollable header={<Header />}>{collection ? <InvitationCard collection={collection} /> : <NoAccess />}</Screen>
  }
  return (
    <Screen header={<Header trailing={<CollectionMenuButton collection={collection} />} />}>
      <CollectionContent collection={collection} />
    </Screen>
  )
}
