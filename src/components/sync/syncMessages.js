import { formatCount } from '../formatCount.js'

const formatChanges = (count) => formatCount(count, 'change')

/**
 * Returns what the sync banner should say, or null while there is nothing to report. The most urgent notice wins.
 * @param {import('../../sync/syncEngine.js').SyncState} syncState
 * @returns {{ icon: string, message: string, tone?: string, remedy?: 'retry' | 'signIn' } | null}
 */
export function getSyncNotice ({ phase, hasSynced, pendingCount, receivedCount, otherVersionCount, quarantinedCount }) {
  if (phase === 'signInRequired') return { icon: 'key-outline', message: 'Sign in again to keep syncing.', remedy: 'signIn' }
  if (phase === 'failed') {
    const message = pendingCount > 0 ? `${formatChanges(pendingCount)} couldn’t sync.` : 'Couldn’t check for changes.'
    return { icon: 'alert-circle-outline', message, tone: 'error', remedy: 'retry' }
  }
  if (phase === 'offline') {
    const message = pendingCount > 0 ? `Offline. ${formatChanges(pendingCount)} will sync later.` : 'Offline. You can keep reading and writing.'
    return { icon: 'cloud-offline-outline', message }
  }
  if (phase === 'retrying') return { icon: 'sync-outline', message: 'Can’t reach Kinleaf. Trying again…' }
  if (!hasSynced && receivedCount > 0) {
    return { icon: 'cloud-download-outline', message: `Fetching your album… ${receivedCount.toLocaleString()} so far`, tone: 'secondary' }
  }
  if (otherVersionCount > 0) return { icon: 'git-compare-outline', message: `${formatCount(otherVersionCount, 'other version')} to look at.` }
  if (quarantinedCount > 0) return { icon: 'lock-closed-outline', message: `${formatCount(quarantinedCount, 'item')} can’t be opened yet.` }
  return null
}

/**
 * Returns what the banner should say about uploads, or null if none is waiting.
 * @param {import('../../services/media/uploadService.js').UploadQueueState['uploads']} uploads
 */
export function getUploadNotice (uploads) {
  const failedUploads = uploads.filter((upload) => upload.uploadState === 'failed')
  if (failedUploads.some((upload) => upload.errorCode === 'storage_limit_exceeded')) {
    return { icon: 'alert-circle-outline', message: `Storage is full. ${formatCount(failedUploads.length, 'file')} can’t be backed up.`, tone: 'error', remedy: 'upgrade' }
  }
  if (failedUploads.length > 0) return { icon: 'alert-circle-outline', message: `${formatCount(failedUploads.length, 'file')} couldn’t be uploaded.`, tone: 'error' }
  if (uploads.length > 0) return { icon: 'cloud-upload-outline', message: `Backing up ${formatCount(uploads.length, 'file')}…`, tone: 'secondary' }
  return null
}

/**
 * Returns the sync state in a few words.
 * @param {import('../../sync/syncEngine.js').SyncState} syncState
 * @returns {{ icon: string, label: string, tone: 'secondary' | 'warning', isSaved?: boolean }}
 */
export function getSyncSummary ({ phase, hasSynced, pendingCount }, uploads = []) {
  if (phase === 'offline') return { icon: 'cloud-offline', label: 'Offline', tone: 'warning' }
  const isStalled = ['retrying', 'failed', 'signInRequired'].includes(phase) || uploads.some((upload) => upload.uploadState === 'failed')
  if (isStalled) return { icon: 'phone-portrait', label: 'Saved on this phone', tone: 'warning' }
  if (pendingCount > 0 || uploads.length > 0) return { icon: 'sync', label: 'Saving…', tone: 'secondary' }
  if (!hasSynced) return { icon: 'sync', label: 'Syncing…', tone: 'secondary' }
  return { icon: 'lock-closed', label: 'All saved', tone: 'secondary', isSaved: true }
}
