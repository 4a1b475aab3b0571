import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { KinleafError } from '../domain/errors.js'
import { fitImageSize, getCropRectangle } from '../domain/mediaRules.js'
import { convertWriteError } from './files.js'

const JPEG_QUALITY = 0.85

/** Decoded bitmaps are large and live outside the JavaScript heap, so each is released at once. */
async function renderJpeg (uri, { maxSide, rotation = 0, crop }) {
  // Loading applies the EXIF orientation, and saving writes no metadata.
  const context = ImageManipulator.manipulate(uri)
  const bitmaps = []
  try {
    if (rotation !== 0) context.rotate(rotation)
    bitmaps.push(await context.renderAsync())
    const { left, top, width, height } = getCropRectangle(bitmaps[0], crop)
    if (crop) context.crop({ originX: left, originY: top, width, height })
    bitmaps.push(await context.resize(fitImageSize({ width, height }, maxSide)).renderAsync())
    return await bitmaps[1].saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  } finally {
    for (const sharedObject of [...bitmaps, context]) sharedObject.release()
  }
}

function throwUnreadableError (cause) {
  throw convertWriteError(new KinleafError('file_unreadable', 'the file cannot be decoded', { cause }))
}

/** @type {import('../services/media/mediaDrafts.js').ImagesAdapter} */
export const images = {
  createJpeg: (uri, options) => renderJpeg(uri, options).catch(throwUnreadableError),
  extractVideoFrame: (uri) => getThumbnailAsync(uri, { time: 0 }).catch(throwUnreadableError)
}
