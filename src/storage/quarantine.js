import { insertRows } from './database.js'

// Records from the server that could not be decrypted, kept as received until a key or a newer version arrives.

export function quarantineRecords (transaction, serverRecords) {
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO quarantined_record (entity, id, server_record)',
    serverRecords.map((serverRecord) => [serverRecord.entity, serverRecord.id, JSON.stringify(serverRecord)])
  )
}

/** @param {{ entity: string, id: string }[]} keys */
export function releaseRecords (transaction, keys) {
  return transaction.run(
    'DELETE FROM quarantined_record WHERE (entity, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
    [JSON.stringify(keys.map(({ entity, id }) => [entity, id]))]
  )
}

export async function selectQuarantinedRecords (queryable) {
  return (await queryable.all('SELECT server_record FROM quarantined_record')).map((sqlRow) => JSON.parse(sqlRow.server_record))
}

export async function countQuarantinedRecords (queryable) {
  return (await queryable.get('SELECT count(*) AS count FROM quarantined_record')).count
}

export function releaseRecordsOfCollection (transaction, collectionId) {
  return transaction.run("DELETE FROM quarantined_record WHERE server_record ->> 'collectionId' = ?", [collectionId])
}
