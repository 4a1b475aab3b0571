import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { ChatsButton } from '../../components/chat/ChatsButton.js'
import { InvitationCard } from '../../components/sharing/InvitationCard.js'
import { PostFeed } from '../../components/sharing/PostFeed.js'
import { EmptyState, Header, IconButton, Screen } from '../../components/ui/index.js'
import { useCollections, useOpenCollections } from '../../hooks/useCollections.js'
import { useTheme } from '../../theme/index.js'

export default function Shared () {
  const router = useRouter()
  const { sizes, spacing } = useTheme()
  const invitations = useCollections().filter((collection) => collection.state !== 'active')
  const canPost = useOpenCollections().length > 0
  const writePost = () => router.push('/post/new')

  const headerButtons = <>{canPost && <IconButton icon='create-outline' label='New post' onPress={writePost} />}<ChatsButton /></>
  const header = (
    <View style={{ gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: invitations.length > 0 ? spacing.md : 0 }}>
      {invitations.map((collection) => <InvitationCard key={collection.id} collection={collection} />)}
    </View>
  )
  const emptyState = canPost
    ? (
      <EmptyState
        icon='chatbubbles'
        title='Start a story thread'
        message='Ask about an old photo, or tell one that the others will want to correct.'
        action={{ label: 'Write a post', onPress: writePost }}
        secondaryAction={{ label: 'See collections', onPress: () => router.navigate('/collections') }}
      />
      )
    : (
      <EmptyState
        icon='people'
        title='Remember together'
        message='Share a collection or a tree with your family. Only the people you invite can read it.'
        action={{ label: 'Create a collection', onPress: () => router.push('/collection/new') }}
      />
      )

  return (
    <Screen header={<Header title='Shared' leading='menu' trailing={headerButtons} />}>
      {canPost || invitations.length > 0 ? <PostFeed header={header} emptyState={canPost && emptyState} bottomInset={sizes.tabScreenInset} /> : emptyState}
    </Screen>
  )
}
