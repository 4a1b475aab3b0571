import { lockCollection } from '../collections/collections.js'
import { notifyMembers } from '../collections/changeCollection.js'
import { assertCanManage, createForbiddenError } from '../collections/commands.js'
import { runTransaction } from '../database/pool.js'
import { selectRecords } from './records.js'
import { resolveMoves } from './resolveMoves.js'
import { lockScopes, updateScopeVersions } from './scopes.js'

async function writeMoves (client, collectionId, { movedRecords, removals }) {
  await client.query(`
    UPDATE record SET collection_id = input."collectionId", key_version = input."keyVersion", version = input.version,
      enc_blob = decode(input."encBlob", 'base64')
    FROM jsonb_to_recordset($1) AS input (entity text, id uuid, "collectionId" uuid, "keyVersion" integer, version bigint, "encBlob" text)
    WHERE record.entity = input.entity AND record.id = input.id`, [JSON.stringify(movedRecords)])
  await client.query('DELETE FROM record_removal WHERE scope_id = $1 AND id = ANY($2)', [collectionId, movedRecords.map((record) => record.id)])
  await client.query(
    'INSERT INTO record_removal (scope_id, entity, id, version) SELECT $1, * FROM jsonb_to_recordset($2) AS input (entity text, id uuid, version bigint)',
    [collectionId, JSON.stringify(removals)]
  )
}

/** Commits the moves of `body`, and returns one result for each. */
export async function moveRecords ({ pool, realtime }, { userId, collectionId }, body) {
  const { collection, results } = await runTransaction(pool, async (client) => {
    const user = { id: userId }
    const versions = await lockScopes(client, userId, [userId, collectionId])
    const collection = versions.has(collectionId) && await lockCollection(client, collectionId)
    if (!collection) throw createForbiddenError(user, collectionId)
    assertCanManage(collection, user)
    const resolution = resolveMoves({ collection, versions, records: await selectRecords(client, body.moves) }, body)
    await writeMoves(client, collectionId, resolution)
    await updateScopeVersions(client, versions)
    return { collection, results: resolution.results }
  })
  notifyMembers(realtime, collection)
  return results
}
