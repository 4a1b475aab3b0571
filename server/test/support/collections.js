import { randomUUID } from 'node:crypto'

export async function insertMembership (pool, { collectionId, userId, role, state = 'active' }) {
  await pool.query('INSERT INTO membership (collection_id, user_id, role, state) VALUES ($1, $2, $3, $4)', [collectionId, userId, role, state])
}

/** Returns the id of a new collection whose only member is `ownerId`. */
export async function insertCollection (pool, ownerId) {
  const collectionId = randomUUID()
  await pool.query("INSERT INTO collection (id, owner_id, kind) VALUES ($1, $2, 'memories')", [collectionId, ownerId])
  await pool.query('INSERT INTO scope (collection_id) VALUES ($1)', [collectionId])
  await insertMembership(pool, { collectionId, userId: ownerId, role: 'owner' })
  return collectionId
}
