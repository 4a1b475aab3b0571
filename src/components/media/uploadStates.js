import { useSyncExternalStore } from 'react'
import { useLibrary } from '../../hooks/useLibrary.js'

export const UPLOAD_STATES = {
  local: { icon: 'time-outline', label: 'Waiting to upload' },
  uploading: { icon: 'cloud-upload-outline', label: 'Uploading' },
  done: { icon: 'cloud-done-outline', label: 'Backed up' },
  failed: { icon: 'alert-circle', label: 'Not uploaded' }
}

/** @returns {keyof UPLOAD_STATES} */
export function useUploadState (mediaId) {
  const { uploads } = useLibrary()
  return useSyncExternalStore(uploads.subscribe, () => uploads.getState().uploads.find((upload) => upload.mediaId === mediaId)?.uploadState ?? 'done')
}
