import { useGoBack, useSyncState } from '../hooks/index.js'
import { EmptyState } from './ui/index.js'

/** Stands in for a record that a route names but this device does not have. @param {{ noun: string }} props */
export function MissingRecord ({ noun }) {
  const goBack = useGoBack()
  const { hasSynced } = useSyncState()
  return (
    <EmptyState
      icon='leaf-outline'
      title={`This ${noun} isn’t here`}
      message={hasSynced ? 'It may have been deleted on another device.' : 'It may appear when this phone has finished syncing.'}
      action={{ label: 'Go back', onPress: goBack }}
    />
  )
}
