import base64 from 'base64-js'

const textEncoder = new TextEncoder()
const textDecoder = new TextDecoder()

export const encodeBase64 = base64.fromByteArray
export const decodeBase64 = base64.toByteArray
export const encodeUtf8 = (text) => textEncoder.encode(text)
export const decodeUtf8 = (bytes) => textDecoder.decode(bytes)
export const encodeHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')

export function concatBytes (firstBytes, secondBytes) {
  const bytes = new Uint8Array(firstBytes.length + secondBytes.length)
  bytes.set(firstBytes)
  bytes.set(secondBytes, firstBytes.length)
  return bytes
}
