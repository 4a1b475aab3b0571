import { listRecords } from '../../storage/recordQueries.js'

/** @type {import('./index.js').SearchSource} */
export const captionSource = {
  kind: 'memory',
  entities: ['media'],
  getChangedIds: (transaction, changes) => changes
    .flatMap(({ record, previousRecord }) => [record, previousRecord])
    .filter((media) => media?.caption && media.memoryId)
    .map((media) => media.memoryId),

  async loadContents (queryable, memoryIds) {
    const mediaItems = await listRecords(queryable, 'media', { parentIds: memoryIds })
    return mediaItems
      .filter((media) => media.caption)
      .map((media) => ({ id: media.memoryId, fields: [{ name: 'caption', text: media.caption, column: 'detail' }] }))
  }
}
