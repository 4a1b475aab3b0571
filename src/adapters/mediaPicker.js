import { requestRecordingPermissionsAsync } from 'expo-audio'
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { MAX_DURATIONS_SEC } from '../domain/mediaRules.js'
import { requirePermission } from './permissions.js'

const MEDIA_TYPES_BY_KIND = { photo: 'images', video: 'videos' }

/** @returns {import('../services/media/mediaDrafts.js').Asset[]} Empty if the user cancelled. */
function convertResult ({ assets }) {
  return (assets ?? []).map(({ type, uri, mimeType, duration, exif }) => type === 'video'
    ? { kind: 'video', uri, mimeType: mimeType ?? 'video/mp4', durationSec: duration / 1000 }
    : { kind: 'photo', uri, mimeType: mimeType ?? 'image/jpeg', exifDateText: exif?.DateTimeOriginal })
}

export const mediaPicker = {
  /**
   * Opens the system's picker, which needs no permission.
   * @param {{ kinds: ('photo' | 'video')[], maxCount?: number }} options Without `maxCount` there is no limit.
   */
  async pickFromLibrary ({ kinds, maxCount = 0 }) {
    return convertResult(await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => MEDIA_TYPES_BY_KIND[kind]),
      allowsMultipleSelection: maxCount !== 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      exif: true,
      quality: 1
    }))
  },

  /** Rejects with `permission_denied`. @param {'photo' | 'video'} kind */
  async captureWithCamera (kind) {
    await requirePermission('camera', requestCameraPermissionsAsync())
    if (kind === 'video') await requirePermission('microphone', requestRecordingPermissionsAsync())
    return convertResult(await launchCameraAsync({
      mediaTypes: [MEDIA_TYPES_BY_KIND[kind]],
      videoMaxDuration: MAX_DURATIONS_SEC.video,
      exif: true,
      quality: 1
    }))
  }
}
