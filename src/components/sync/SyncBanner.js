import { useRouter } from 'expo-router'
import { useSyncState } from '../../hooks/useSyncState.js'
import { useUploads } from '../../hooks/useUploads.js'
import { useStyles } from '../../theme/index.js'
import { useQueueNotice } from '../faces/useQueueNotice.js'
import { Banner } from '../ui/Banner.js'
import { getSyncNotice, getUploadNotice } from './syncMessages.js'
import { useSyncRemedy } from './useSyncRemedy.js'

/** The one app-wide banner for queued work. Header renders it, and it opens the queue. */
export function SyncBanner () {
  const styles = useStyles(createStyles)
  const router = useRouter()
  const uploads = useUploads()
  const queueNotice = useQueueNotice()
  const notice = getSyncNotice(useSyncState()) ?? queueNotice ?? getUploadNotice(uploads)
  const action = useSyncRemedy(notice?.remedy)
  if (!notice) return null
  return <Banner icon={notice.icon} tone={notice.tone} message={notice.message} action={action} onPress={() => router.push(notice.href ?? '/sync')} style={styles.banner} />
}

const createStyles = ({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm }
})
