import { assertCanManage, assertHasOwnerPowers, createCollection, createForbiddenError, findOwnMembership, inviteMember, updateCollection } from '../../../server/src/collections/commands.js'
import { COMMAND_ROUTES } from '../../../server/src/collections/commandRoutes.js'
import { presentCollection } from '../../../server/src/collections/presentCollection.js'
import { ApiError } from '../../../server/src/errors.js'
import { resolveMoves } from '../../../server/src/sync/resolveMoves.js'

/** The real server's commands decide each request, so only storage differs. It sends no mail. */
export function createCollectionRoutes ({ state, realtime }) {
  function loadCollection (collectionId) {
    const memberships = state.memberships.filter((membership) => membership.collectionId === collectionId).map((membership) => {
      const user = state.usersById.get(membership.userId) ?? [...state.usersById.values()].find(({ email }) => email === membership.email)
      return { ...membership, account: user ? { id: user.id, displayName: user.displayName, publicKey: user.keys?.publicKey ?? null } : null }
    })
    return state.collectionsById.has(collectionId) ? { ...state.collectionsById.get(collectionId), memberships } : undefined
  }

  function notifyMembers ({ id, memberships }) {
    realtime.emitToUsers(memberships.flatMap(({ account }) => account?.id ?? []), 'sync:changed', { collectionId: id })
  }

  function saveCollection ({ memberships, ...collection }) {
    state.collectionsById.set(collection.id, collection)
    state.memberships = [
      ...state.memberships.filter(({ collectionId }) => collectionId !== collection.id),
      ...memberships.map(({ account, ...membership }) => ({ ...membership, collectionId: collection.id }))
    ]
    notifyMembers(loadCollection(collection.id))
  }

  function readRequest ({ session, params }) {
    const user = state.usersById.get(session.userId)
    const collection = loadCollection(params.collectionId)
    if (!collection) throw createForbiddenError(user, params.collectionId)
    return { user, collection }
  }

  const createCommandHandler = (command) => (request) => {
    const { user, collection } = readRequest(request)
    command(collection, { user, membershipId: request.params.membershipId, body: request.body })
    saveCollection(collection)
  }

  function listCollections ({ session }) {
    const user = state.usersById.get(session.userId)
    const collections = [...state.collectionsById.keys()].map(loadCollection).filter((collection) => findOwnMembership(collection, user))
    return { collections: collections.map((collection) => presentCollection(collection, user)) }
  }

  function addCollection ({ session, body }) {
    const collection = createCollection({ user: state.usersById.get(session.userId), body })
    const pairChat = collection.isDirect && [...state.collectionsById.values()].find(({ pairHash }) => pairHash === collection.pairHash)
    if (state.versionsByScopeId.has(body.id) || (pairChat && pairChat.closedBy !== session.userId)) {
      throw new ApiError(409, 'collection_exists', `id ${body.id} or the pair of addresses is taken`)
    }
    if (pairChat) pairChat.pairHash = null
    state.versionsByScopeId.set(body.id, 0)
    saveCollection(collection)
  }

  function deleteCollection (request) {
    const { user, collection } = readRequest(request)
    assertHasOwnerPowers(collection, user)
    if (request.query.version !== state.versionsByScopeId.get(collection.id)) throw new ApiError(409, 'collection_changed', 'version is not current')
    for (const [key, record] of state.recordsByKey) {
      if (record.collectionId === collection.id) state.recordsByKey.delete(key)
    }
    state.collectionsById.delete(collection.id)
    state.memberships = state.memberships.filter(({ collectionId }) => collectionId !== collection.id)
    notifyMembers(collection)
  }

  function addInvitation (request) {
    createCommandHandler(inviteMember)({ ...request, body: { ...request.body, email: request.body.email.trim().toLowerCase() } })
    return { isMailSent: true }
  }

  function moveRecords (request) {
    const { user, collection } = readRequest(request)
    assertCanManage(collection, user)
    const { results, movedRecords, removals } = resolveMoves({ collection, versions: state.versionsByScopeId, records: state.recordsByKey }, request.body)
    const movedIds = new Set(movedRecords.map((record) => record.id))
    state.removals = [
      ...state.removals.filter((removal) => removal.collectionId !== collection.id || !movedIds.has(removal.id)),
      ...removals.map((removal) => ({ ...removal, collectionId: collection.id }))
    ]
    notifyMembers(collection)
    return { results }
  }

  const path = '/collections/:collectionId'
  return [
    { method: 'GET', path: '/collections', handler: listCollections },
    { method: 'POST', path: '/collections', handler: addCollection },
    { method: 'PATCH', path, handler: createCommandHandler(updateCollection) },
    { method: 'DELETE', path, handler: deleteCollection },
    { method: 'POST', path: `${path}/memberships`, handler: addInvitation },
    { method: 'POST', path: `${path}/moves`, handler: moveRecords },
    ...COMMAND_ROUTES.map((route) => ({ method: route.method, path: path + route.path, handler: createCommandHandler(route.command) }))
  ]
}
