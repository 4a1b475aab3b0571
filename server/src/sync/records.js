import { ApiError } from '../errors.js'

const RECORD_COLUMNS = 'entity, id, owner_id, collection_id, key_version, refs, enc_blob, updated_at, deleted_at, version'

export const getRecordKey = ({ entity, id }) => `${entity}:${id}`

function convertToRecord (row) {
  return {
    entity: row.entity,
    id: row.id,
    ownerId: row.owner_id,
    collectionId: row.collection_id,
    keyVersion: row.key_version,
    references: row.refs,
    encBlob: row.enc_blob?.toString('base64') ?? null,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    version: row.version
  }
}

/**
 * Returns the stored SyncRecords by `getRecordKey`, in whichever scope they are.
 * @param {{ entity: string, id: string }[]} targets
 */
export async function selectRecords (database, targets) {
  // LIMIT keeps this an index lookup per target; without it the planner may scan a table that has outgrown its statistics.
  const { rows } = await database.query(`
    SELECT stored.* FROM unnest($1::text[], $2::uuid[]) AS target (entity, id),
    LATERAL (SELECT ${RECORD_COLUMNS} FROM record WHERE entity = target.entity AND id = target.id LIMIT 1) AS stored`,
  [targets.map((target) => target.entity), targets.map((target) => target.id)])
  return new Map(rows.map((row) => [getRecordKey(row), convertToRecord(row)]))
}

/** Returns the scope's records after version `since`: at most `limit`, ending with the one that reaches `maxByteCount`. */
export async function selectChangedRecords (database, { scopeId, since, limit, entity = null, maxByteCount }) {
  // octet_length reads only a blob's header, so blobs beyond the page are not loaded.
  const { rows } = await database.query(`
    SELECT * FROM (
      SELECT *,
        coalesce(sum(octet_length(enc_blob)) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING), 0)
          - coalesce(octet_length(enc_blob), 0) AS preceding_byte_count,
        lead(version) OVER (ORDER BY version) IS NOT NULL AS has_next
      FROM (
        SELECT ${RECORD_COLUMNS} FROM record WHERE scope_id = $1 AND version > $2 AND ($5::text IS NULL OR entity = $5) ORDER BY version LIMIT $3 + 1
      ) AS candidate
    ) AS measured
    WHERE preceding_byte_count < $4 ORDER BY version LIMIT $3`, [scopeId, since, limit, maxByteCount, entity])
  return { records: rows.map(convertToRecord), hasMore: rows.at(-1)?.has_next ?? false }
}

/** Writes distinct SyncRecords in one statement. The transaction must have locked their scopes. */
export async function upsertRecords (client, records) {
  const getColumn = (name) => records.map((record) => record[name])
  // The blobs travel as one binary parameter, because pg would send a bytea[] as hexadecimal text.
  const blobs = records.map((record) => Buffer.from(record.encBlob ?? '', 'base64'))
  const { rowCount } = await client.query({
    name: 'upsertRecords',
    text: `
      INSERT INTO record AS stored (${RECORD_COLUMNS})
      SELECT entity, id, owner_id, collection_id, key_version, refs,
        CASE WHEN deleted_at IS NULL
          THEN substring($11::bytea FROM (sum(blob_length) OVER (ORDER BY ordinality))::integer - blob_length + 1 FOR blob_length)
        END,
        updated_at, deleted_at, version
      FROM unnest($1::text[], $2::uuid[], $3::uuid[], $4::uuid[], $5::integer[], $6::jsonb[], $7::bigint[], $8::bigint[], $9::bigint[], $10::integer[])
        WITH ORDINALITY AS input (entity, id, owner_id, collection_id, key_version, refs, updated_at, deleted_at, version, blob_length)
      ON CONFLICT (id, entity) DO UPDATE SET
        key_version = excluded.key_version, refs = excluded.refs, enc_blob = excluded.enc_blob,
        updated_at = excluded.updated_at, deleted_at = excluded.deleted_at, version = excluded.version
      WHERE stored.scope_id = coalesce(excluded.collection_id, excluded.owner_id)`,
    values: [
      ...['entity', 'id', 'ownerId', 'collectionId', 'keyVersion', 'references', 'updatedAt', 'deletedAt', 'version'].map(getColumn),
      blobs.map((blob) => blob.length),
      Buffer.concat(blobs)
    ]
  })
  if (rowCount < records.length) {
    throw new ApiError(409, 'write_conflict', 'a concurrent request created one of these ids in another scope; send the batch again')
  }
}
