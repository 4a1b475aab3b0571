import { useGoBack, useSyncState } from '../../hooks/index.js'
import { EmptyState, SkeletonRows } from '../ui/index.js'

/** Stands in for something shared that a link names and this user cannot read. */
export function NoAccess () {
  const goBack = useGoBack()
  const { phase } = useSyncState()
  if (phase === 'syncing') return <SkeletonRows />
  return (
    <EmptyState
      icon='lock-closed'
      tone='secondary'
      title='You don’t have access'
      message='It may have been deleted, or you may not be a member. Ask whoever shared it to invite you.'
      action={{ label: 'Go back', onPress: goBack }}
    />
  )
}
