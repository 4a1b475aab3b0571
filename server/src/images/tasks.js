/**
 * The functions that the image workers run, by name. Each is loaded on first use, takes the bytes of an image,
 * and returns a value that can be cloned. An ApiError that it throws reaches the client.
 * @type {Record<string, () => Promise<(imageBytes: Uint8Array) => Promise<unknown>>>}
 */
export const IMAGE_TASKS = {
  detectFaces: async () => (await import('../faces/detectFaces.js')).detectFaces,
  readChart: async () => (await import('../charts/readChart.js')).readChart
}
