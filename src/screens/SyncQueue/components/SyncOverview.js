import { View } from 'react-native'
import { getSyncNotice, getSyncSummary, getUploadNotice } from '../../../components/sync/syncMessages.js'
import { useSyncRemedy } from '../../../components/sync/useSyncRemedy.js'
import { Banner, Button, formatCount, IconDisc, Text } from '../../../components/ui/index.js'
import { useSyncState } from '../../../hooks/index.js'
import { useUploads } from '../../../hooks/useUploads.js'
import { useStyles } from '../../../theme/index.js'

const EXPLANATIONS_BY_PHASE = {
  offline: 'Your changes are safe on this phone, and will sync when you’re back online.',
  retrying: 'We can’t reach Kinleaf just now, and will keep trying. Nothing is lost.',
  failed: 'We tried several times and couldn’t reach Kinleaf. Nothing is lost.',
  signInRequired: 'You’ve been signed out. Sign in again and your changes will carry on syncing.'
}
const DEFAULT_EXPLANATION = 'Everything is locked on this phone before it is backed up, so only you can read it.'

/** The sync state in full. `isProminent` is for an empty queue, when it is all that the screen shows. */
export function SyncOverview ({ isProminent }) {
  const styles = useStyles(createStyles)
  const syncState = useSyncState()
  const { phase, quarantinedCount } = syncState
  const uploads = useUploads()
  const { icon, label, tone } = getSyncSummary(syncState, uploads)
  const remedy = useSyncRemedy(phase === 'retrying' ? 'retry' : (getSyncNotice(syncState) ?? getUploadNotice(uploads))?.remedy)
  return (
    <View style={[styles.overview, isProminent && styles.prominent]}>
      <IconDisc icon={icon} tone={tone} size={isProminent ? 120 : 64} style={styles.disc} />
      <Text role='heading' variant='title' align='center'>{label}</Text>
      <Text color='textSecondary' align='center' style={styles.explanation}>{EXPLANATIONS_BY_PHASE[phase] ?? DEFAULT_EXPLANATION}</Text>
      {remedy && <Button {...remedy} style={styles.fullWidth} />}
      {quarantinedCount > 0 && (
        <Banner
          icon='lock-closed-outline'
          message={`${formatCount(quarantinedCount, 'item')} can’t be opened yet. We’ll try again after the next sync.`}
          style={styles.fullWidth}
        />
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  overview: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  prominent: { paddingTop: 4 * spacing.xxl },
  disc: { marginBottom: spacing.sm },
  explanation: { maxWidth: 320 },
  fullWidth: { alignSelf: 'stretch', marginTop: spacing.md }
})
