import { ENTITIES } from './entities/index.js'
import { getRecordKey } from './records.js'
import { getScopeId } from './scopes.js'
import { validateOp } from './validateOp.js'

/**
 * Decides moves between a collection and its owner's vault, without I/O. A move changes a record's scope and key, and nothing else.
 * It applies only to the owner's own record, at exactly `baseVersion`, so that no edit is lost.
 * @param {{ collection: { id: string, ownerId: string, keyVersion: number }, versions: Map<string, number>, records: Map<string, object> }} state
 * @param {{ direction: 'in' | 'out', moves: object[] }} body
 * @returns {{ results: { status: 'moved' | 'stale', version?: number }[], movedRecords: object[], removals: object[] }}
 */
export function resolveMoves ({ collection, versions, records }, { direction, moves }) {
  const [sourceId, collectionId] = direction === 'in' ? [null, collection.id] : [collection.id, null]
  const movedRecords = []
  const removals = []

  function takeVersion (scopeId) {
    versions.set(scopeId, versions.get(scopeId) + 1)
    return versions.get(scopeId)
  }

  const results = moves.map(({ entity, id, baseVersion, keyVersion, encBlob }) => {
    const stored = records.get(getRecordKey({ entity, id }))
    const isMovable = stored?.ownerId === collection.ownerId && stored.collectionId === sourceId && stored.version === baseVersion &&
      stored.deletedAt === null && ENTITIES[entity].writePolicy !== 'authored' &&
      (direction === 'out' || keyVersion === collection.keyVersion) &&
      !validateOp({ ...stored, op: 'upsert', collectionId, encBlob })
    if (!isMovable) return { status: 'stale' }

    const record = { ...stored, collectionId, keyVersion, encBlob }
    record.version = takeVersion(getScopeId(record))
    records.set(getRecordKey(record), record)
    movedRecords.push(record)
    // A vault needs no removal: its owner's devices get the record from the collection.
    if (direction === 'out') removals.push({ entity, id, version: takeVersion(collection.id) })
    return { status: 'moved', version: record.version }
  })
  return { results, movedRecords, removals }
}
