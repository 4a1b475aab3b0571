import sharp from 'sharp'
import { ApiError } from '../errors.js'
import { MAX_IMAGE_PIXEL_COUNT } from '../limits.js'

// No image may outlive its request, and the pool alone decides how many cores are used.
sharp.cache(false)
sharp.concurrency(1)
// The other decoders of libvips, such as SVG's, never see a client's bytes.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] })

function throwUnreadableError () {
  throw new ApiError(422, 'image_unreadable', 'body is not an intact JPEG, PNG or WebP image')
}

/**
 * Decodes a client's image, upright and at most `maxSide` pixels long. Throws `image_unreadable` or `image_too_large`.
 * @returns {Promise<{ data: Buffer, width: number, height: number }>} `data` has three bytes per pixel: red, green and blue.
 */
export async function decodeImage (imageBytes, { maxSide }) {
  if (imageBytes.length === 0) throwUnreadableError()
  const image = sharp(imageBytes, { limitInputPixels: false })
  const { width, height } = await image.metadata().catch(throwUnreadableError)
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(413, 'image_too_large', `image of ${width} x ${height} pixels exceeds the limit of ${MAX_IMAGE_PIXEL_COUNT}`)
  }
  const { data, info } = await image
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError)
  return { data, width: info.width, height: info.height }
}
