import { postImage } from './postImage.js'

export function createChartsApi (http) {
  return {
    /** @returns {Promise<import('./schema.js').operations['readChart']['responses'][200]['content']['application/json']>} */
    readChart: (jpegBytes) => postImage(http, '/charts/read', jpegBytes)
  }
}
