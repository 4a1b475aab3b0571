import { Banner, ProgressBar } from '../../../components/ui/index.js'
import { useLibrary, useObservable } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'

/** Says that results may be incomplete while the index is rebuilt. */
export function IndexStatus () {
  const styles = useStyles(createStyles)
  const { search } = useLibrary()
  const { rebuildProgress, error } = useObservable(search.indexStatus)
  if (error) {
    return <Banner icon='alert-circle-outline' message='Some results may be missing.' action={{ label: 'Try again', onPress: search.maintainIndex }} style={styles.status} />
  }
  if (!rebuildProgress) return null
  const { indexedCount, totalCount } = rebuildProgress
  return (
    <ProgressBar
      label='Getting search ready'
      detail={`${indexedCount.toLocaleString()} of ${totalCount.toLocaleString()}`}
      progress={indexedCount / totalCount}
      style={styles.status}
    />
  )
}

const createStyles = ({ spacing }) => ({
  status: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm }
})
