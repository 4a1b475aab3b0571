const IMAGE_TIMEOUT_MS = 120_000

/**
 * Posts a JPEG as the request body. React Native's XMLHttpRequest sends an ArrayBuffer as it is.
 * Rejects with `server_busy` or `rate_limited`, both with `retryAfterSeconds`, and with `image_unreadable` or `image_too_large`.
 * @param {Uint8Array} jpegBytes
 */
export function postImage (http, path, jpegBytes, { signal } = {}) {
  const body = jpegBytes.buffer.slice(jpegBytes.byteOffset, jpegBytes.byteOffset + jpegBytes.length)
  return http.post(path, body, { headers: { 'Content-Type': 'image/jpeg' }, timeout: IMAGE_TIMEOUT_MS, signal })
}
