import { useState } from 'react'
import { useLibrary, useObservable, useSyncState } from '../../hooks/index.js'
import { ProgressBar, formatCount } from '../ui/index.js'

/** Shows how much is still entering or leaving a collection. It carries on in the background, and after a restart. */
export function SharingProgress ({ collectionId, style }) {
  const { isOnline } = useSyncState()
  const waitingCount = useObservable(useLibrary().directory).waitingCountsById[collectionId] ?? 0
  const [totalCount, setTotalCount] = useState(waitingCount)
  if (waitingCount > totalCount || (waitingCount === 0 && totalCount > 0)) setTotalCount(waitingCount)
  if (waitingCount === 0) return null
  return (
    <ProgressBar
      label={isOnline ? 'Updating what members see' : 'Carries on when you’re online'}
      detail={`${formatCount(waitingCount, 'item')} left`}
      progress={1 - waitingCount / Math.max(totalCount, waitingCount)}
      style={style}
    />
  )
}
