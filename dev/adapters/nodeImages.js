import { randomUUID } from 'node:crypto'
import { KinleafError } from '../../src/domain/errors.js'
import { getCropRectangle } from '../../src/domain/mediaRules.js'

async function renderJpeg (path, outputPath, { maxSide, rotation = 0, crop }) {
  // Loaded on first use, because most tests need no images.
  const { default: sharp } = await import('sharp')
  const { data, info } = await sharp(path).autoOrient().rotate(rotation).flatten({ background: 'white' }).raw().toBuffer({ resolveWithObject: true })
  const image = sharp(data, { raw: info }).extract(getCropRectangle(info, crop))
  const { width, height } = await image.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 85 }).toFile(outputPath)
  return { uri: outputPath, width, height }
}

/** @returns {import('../../src/services/media/mediaDrafts.js').ImagesAdapter} */
export function createNodeImages (files) {
  return {
    createJpeg: (path, options) => renderJpeg(path, files.getUri('temporary', `${randomUUID()}.jpg`), options)
      .catch((cause) => { throw new KinleafError('file_unreadable', `path ${path} is not an image`, { cause }) }),

    async extractVideoFrame (path) {
      throw new KinleafError('file_unreadable', `Node cannot decode the video at path ${path}`)
    }
  }
}
