import base64 from 'base64-js'

/** @typedef {{ values: Int8Array, magnitude: number }} Vector */

const MATCH_THRESHOLD = 0.8
const MAX_QUANTIZED_VALUE = 127

export const isMatch = (similarity) => similarity >= MATCH_THRESHOLD

/** Returns `embedding` as base64 of one signed byte per value. The scale is dropped, since a cosine ignores it. */
export function encodeEmbedding (embedding) {
  const scale = MAX_QUANTIZED_VALUE / Math.max(...embedding.map(Math.abs))
  return base64.fromByteArray(new Uint8Array(Int8Array.from(embedding, (value) => Math.round(value * scale)).buffer))
}

function getDotProduct (first, second) {
  let sum = 0
  for (let index = first.length - 1; index >= 0; index--) sum += first[index] * second[index]
  return sum
}

/** @returns {Vector} */
export function decodeEmbedding (text) {
  const values = new Int8Array(base64.toByteArray(text).buffer)
  return { values, magnitude: Math.sqrt(getDotProduct(values, values)) }
}

/** Returns the cosine similarity of two Vectors. */
export const getSimilarity = (first, second) => getDotProduct(first.values, second.values) / (first.magnitude * second.magnitude)
