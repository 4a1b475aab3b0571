import { appendValue } from './multimap.js'

/** Returns up to `limit` person ids in order of their distance from `startId`, which is the first. */
export function findNearestPersonIds (relations, startId, limit) {
  const neighborIdsById = new Map()
  for (const { fromPersonId, toPersonId } of relations) {
    appendValue(neighborIdsById, fromPersonId, toPersonId)
    appendValue(neighborIdsById, toPersonId, fromPersonId)
  }
  const ids = new Set([startId])
  for (const id of ids) {
    if (ids.size >= limit) break
    for (const neighborId of neighborIdsById.get(id) ?? []) ids.add(neighborId)
  }
  return [...ids].slice(0, limit)
}
