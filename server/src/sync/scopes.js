/** A vault's scope id is its user's id, and a collection's is its own. */
export const getScopeId = ({ collectionId, ownerId }) => collectionId ?? ownerId

/**
 * Returns the user's role by `collectionId`, for those of `collectionIds` that they belong to. The key null is their vault.
 * @returns {Promise<Map<string | null, string>>}
 */
export async function selectRoles (database, userId, collectionIds) {
  const roles = new Map([[null, 'owner']])
  if (collectionIds.length === 0) return roles
  const { rows } = await database.query(
    'SELECT collection_id, role FROM active_membership WHERE user_id = $1 AND collection_id = ANY($2)',
    [userId, collectionIds]
  )
  for (const row of rows) roles.set(row.collection_id, row.role)
  return roles
}

/**
 * Locks the counters of `scopeIds` that the user belongs to, in id order so that two writers cannot deadlock.
 * The locks last until commit, which makes version order equal commit order.
 * @returns {Promise<Map<string, number>>} The latest version by scope id.
 */
export async function lockScopes (client, userId, scopeIds) {
  const { rows } = await client.query({
    name: 'lockScopes',
    text: `SELECT id, version FROM scope
           WHERE id = ANY($2) AND (user_id = $1 OR collection_id IN (SELECT collection_id FROM active_membership WHERE user_id = $1))
           ORDER BY id FOR NO KEY UPDATE`,
    values: [userId, scopeIds]
  })
  return new Map(rows.map((row) => [row.id, row.version]))
}

/** @param {Map<string, number>} versionsByScopeId Scopes that this transaction has locked. */
export async function updateScopeVersions (client, versionsByScopeId) {
  await client.query({
    name: 'updateScopeVersions',
    text: 'UPDATE scope SET version = ($2::bigint[])[array_position($1::uuid[], id)] WHERE id = ANY($1)',
    values: [[...versionsByScopeId.keys()], [...versionsByScopeId.values()]]
  })
}

/** Returns the vault first. */
export async function listScopes (database, userId) {
  const { rows } = await database.query(`
    SELECT collection_id AS "collectionId", version FROM scope WHERE user_id = $1
    UNION ALL
    SELECT collection_id, version FROM scope JOIN active_membership USING (collection_id) WHERE active_membership.user_id = $1
    ORDER BY "collectionId" NULLS FIRST`, [userId])
  return rows
}

export async function selectMemberIds (database, collectionId) {
  const { rows } = await database.query('SELECT user_id FROM active_membership WHERE collection_id = $1', [collectionId])
  return rows.map((row) => row.user_id)
}

/** @returns {Promise<Map<string, number>>} The current `keyVersion` by `collectionId`. */
export async function selectKeyVersions (database, collectionIds) {
  if (collectionIds.length === 0) return new Map()
  const { rows } = await database.query('SELECT id, key_version FROM collection WHERE id = ANY($1)', [collectionIds])
  return new Map(rows.map((row) => [row.id, row.key_version]))
}
