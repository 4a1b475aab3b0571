import { createHash } from 'node:crypto'

/** Returns the records of `entities` by id, and the SHA-256 of each Media record's decrypted content. */
export async function readLibraryContents (library, entities) {
  const recordsByEntity = {}
  for (const entity of entities) recordsByEntity[entity] = Object.fromEntries((await library.records.list(entity)).map((record) => [record.id, record]))
  const hashesByMediaId = {}
  for (const media of Object.values(recordsByEntity.media)) {
    hashesByMediaId[media.id] = createHash('sha256').update(await library.fileStore.readBytes(media, 'content')).digest('hex')
  }
  return { recordsByEntity, hashesByMediaId }
}
