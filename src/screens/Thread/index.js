import { useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { Header, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useLibrary, useLibraryQuery } from '../../hooks/index.js'
import { POST_TOPICS } from '../../hooks/useCollections.js'
import { Conversation } from './components/Conversation.js'

export default function Thread () {
  const { id } = useLocalSearchParams()
  const { threads } = useLibrary()
  const query = useLibraryQuery({ key: ['post', id], topics: POST_TOPICS, load: () => threads.getPost(id) })
  const post = query.data

  useEffect(() => {
    // If this fails the post stays marked as new, which is all that it affects.
    if (post?.isUnread) Promise.allSettled([threads.markAsRead(post)])
  }, [post, threads])

  return (
    <Screen header={<Header title='Thread' />}>
      <QueryBoundary query={query}>{() => post ? <Conversation post={post} /> : <NoAccess />}</QueryBoundary>
    </Screen>
  )
}
