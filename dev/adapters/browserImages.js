/* global OffscreenCanvas, createImageBitmap */
import { KinleafError } from '../../src/domain/errors.js'
import { fitImageSize, getCropRectangle } from '../../src/domain/mediaRules.js'
import { readBlob, registerBlob } from './browserFiles.js'

function rotateImage (image, rotation) {
  const canvas = rotation % 180 === 0 ? new OffscreenCanvas(image.width, image.height) : new OffscreenCanvas(image.height, image.width)
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.translate(canvas.width / 2, canvas.height / 2)
  context.rotate(rotation * Math.PI / 180)
  context.drawImage(image, -image.width / 2, -image.height / 2)
  return canvas
}

async function renderJpeg (source, { maxSide = Infinity, rotation = 0, crop } = {}) {
  const image = rotateImage(await createImageBitmap(source), rotation)
  const rectangle = getCropRectangle(image, crop)
  const { width, height } = fitImageSize(rectangle, maxSide)
  const canvas = new OffscreenCanvas(width, height)
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' })
  context.drawImage(image, rectangle.left, rectangle.top, rectangle.width, rectangle.height, 0, 0, width, height)
  return { uri: registerBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })), width, height }
}

/** Resolves to a video element that shows the first frame of a blob: URL. */
export function loadVideo (uri) {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri, currentTime: 0.001 })
    video.onseeked = () => resolve(video)
    video.onerror = () => reject(new KinleafError('file_unreadable', `uri ${uri} is not a video`))
  })
}

/** @type {import('../../src/services/media/mediaDrafts.js').ImagesAdapter} */
export const browserImages = {
  createJpeg: async (uri, options) => renderJpeg(await readBlob(uri), options)
    .catch((cause) => { throw new KinleafError('file_unreadable', `uri ${uri} is not an image`, { cause }) }),

  extractVideoFrame: async (uri) => renderJpeg(await loadVideo(uri))
}
