import exifr from 'exifr/dist/lite.esm.js'
import { registerBlob } from './browserFiles.js'
import { loadVideo } from './browserImages.js'
import { requireFakePermission } from './browserPermissions.js'

const MIME_PATTERNS_BY_KIND = { photo: 'image/*', video: 'video/*' }

/** Opens the browser's file dialog, and resolves to the chosen Files. */
export function chooseFiles ({ accept, multiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple })
    input.onchange = input.oncancel = () => resolve([...input.files])
    input.click()
  })
}

/** As on a phone, a file without readable metadata is still returned. */
async function createAsset (file) {
  const uri = registerBlob(file)
  if (file.type.startsWith('video/')) {
    const [{ value: video }] = await Promise.allSettled([loadVideo(uri)])
    return { kind: 'video', uri, mimeType: file.type, durationSec: Number.isFinite(video?.duration) ? video.duration : undefined }
  }
  const [{ value: exif }] = await Promise.allSettled([exifr.parse(file, { reviveValues: false })])
  return { kind: 'photo', uri, mimeType: file.type || 'image/jpeg', exifDateText: exif?.DateTimeOriginal }
}

async function pickFromLibrary ({ kinds, maxCount }) {
  const files = await chooseFiles({ accept: kinds.map((kind) => MIME_PATTERNS_BY_KIND[kind]).join(), multiple: maxCount !== 1 })
  return Promise.all(files.map(createAsset))
}

export const browserMediaPicker = {
  pickFromLibrary,

  async captureWithCamera (kind) {
    await requireFakePermission('camera')
    return pickFromLibrary({ kinds: [kind], maxCount: 1 })
  }
}
