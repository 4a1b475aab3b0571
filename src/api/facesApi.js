import { postImage } from './postImage.js'

export function createFacesApi (http) {
  return {
    /** @returns {Promise<import('./schema.js').operations['detectFaces']['responses'][200]['content']['application/json']>} */
    detectFaces: (jpegBytes, options) => postImage(http, '/faces/detect', jpegBytes, options)
  }
}
