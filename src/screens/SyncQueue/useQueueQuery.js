import { ENTITIES } from '../../domain/entities/index.js'
import { useLibraryQuery, useSyncState } from '../../hooks/index.js'

const MAX_LISTED_CHANGE_COUNT = 100

async function loadQueue ({ otherVersions: service, records }) {
  const [pendingChanges, otherVersions] = await Promise.all([service.listPendingChanges(MAX_LISTED_CHANGE_COUNT), service.listOtherVersions()])
  const personIds = [...pendingChanges, ...otherVersions]
    .flatMap(({ fields, currentRecord }) => [fields, currentRecord])
    .flatMap((fields) => fields?.personIds ?? [fields?.personId, fields?.fromPersonId, fields?.toPersonId].filter(Boolean))
  const people = await records.getMany('person', [...new Set(personIds)])
  return { pendingChanges, otherVersions, personNamesById: new Map(people.map(({ id, name }) => [id, name])) }
}

/** Loads the first pending changes, all other versions, and the names of the people that they refer to. */
export function useQueueQuery () {
  // An acknowledgement changes the queue without changing a record, so the counts are part of the key.
  const { pendingCount, otherVersionCount } = useSyncState()
  return useLibraryQuery({ key: ['syncQueue', pendingCount, otherVersionCount], topics: Object.keys(ENTITIES), load: loadQueue, keepPrevious: true })
}
