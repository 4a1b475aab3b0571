import { View } from 'react-native'
import { useAction, useImageConsent, useLibrary, useObservable } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Banner, IconButton, ProgressBar, formatCount, getErrorMessage } from '../ui/index.js'
import { getImportOutcome, getQueueProgress } from './faceText.js'

/** The progress of the import and the face queue, and whatever needs the user. It draws nothing while both are idle. */
export function QueueStatus () {
  const styles = useStyles(createStyles)
  const { photoImport, faceQueue } = useLibrary()
  const importState = useObservable(photoImport)
  const queueState = useObservable(faceQueue)
  const { ensureConsent } = useImageConsent()
  const { run } = useAction((action) => action())
  const progress = getQueueProgress(importState, queueState)
  const outcome = importState.error ? `The import stopped after ${formatCount(importState.savedCount, 'photo')}. ${getErrorMessage(importState.error)}` : getImportOutcome(importState)
  const isPaused = queueState.phase === 'paused'

  return (
    <>
      {progress && (
        <View style={[styles.item, styles.progress]}>
          <ProgressBar {...progress} color={queueState.phase === 'offline' ? 'warning' : 'primary'} style={styles.bar} />
          {importState.remainingCount === 0 && (
            <IconButton icon={isPaused ? 'play' : 'pause'} label={isPaused ? 'Resume' : 'Pause'} onPress={() => run(() => faceQueue.setPaused(!isPaused))} />
          )}
        </View>
      )}
      {outcome !== '' && (
        <Banner icon='images-outline' tone={importState.error ? 'error' : 'warning'} message={outcome} action={{ label: 'OK', onPress: photoImport.dismissOutcome }} style={styles.item} />
      )}
      {queueState.phase === 'needsConsent' && (
        <Banner
          icon='scan-outline'
          tone='secondary'
          message={`Kinleaf can find the faces in ${formatCount(queueState.queuedCount, 'photo')} for you.`}
          action={{ label: 'Turn on', onPress: () => run(ensureConsent) }}
          style={styles.item}
        />
      )}
      {queueState.failedCount > 0 && (
        <View style={[styles.item, styles.progress]}>
          <Banner
            icon='alert-circle-outline'
            message={`We couldn’t look through ${formatCount(queueState.failedCount, 'photo')}.`}
            action={{ label: 'Retry', onPress: () => run(faceQueue.retryFailedPhotos) }}
            style={styles.bar}
          />
          <IconButton icon='close' variant='plain' label='Skip these photos' onPress={() => run(faceQueue.dismissFailedPhotos)} />
        </View>
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  item: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 }
})
