import { getUser } from '../accounts/users.js'
import { runTransaction } from '../database/pool.js'
import { lockCollection, saveCollection } from './collections.js'
import { createForbiddenError } from './commands.js'

/** Tells the devices of every present and former member to sync. */
export function notifyMembers (realtime, { id, memberships }) {
  realtime.emitToUsers(memberships.flatMap(({ account, userId }) => account?.id ?? userId ?? []), 'sync:changed', { collectionId: id })
}

/**
 * Calls `callback` in a transaction that holds the collection's lock, then notifies the members.
 * @template T
 * @param {(context: { client: import('pg').PoolClient, collection: import('./commands.js').StoredCollection, user: object }) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function withLockedCollection ({ pool, realtime }, { userId, collectionId }, callback) {
  const { collection, result } = await runTransaction(pool, async (client) => {
    const user = await getUser(client, userId)
    const collection = await lockCollection(client, collectionId)
    if (!collection) throw createForbiddenError(user, collectionId)
    const result = await callback({ client, collection, user })
    // Read again for the account of a new invitee. A deleted collection keeps its last members.
    return { result, collection: await lockCollection(client, collectionId) ?? collection }
  })
  notifyMembers(realtime, collection)
  return result
}

/** Runs one function of commands.js for a route's request, and saves the collection. */
export function runCommand (fastify, { session, params: { collectionId, membershipId }, body }, command) {
  return withLockedCollection(fastify, { userId: session.userId, collectionId }, async ({ client, collection, user }) => {
    command(collection, { user, membershipId, body })
    await saveCollection(client, collection)
    return { collection, user }
  })
}
