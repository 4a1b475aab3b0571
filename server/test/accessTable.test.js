import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { ENTITIES } from '../src/sync/entities/index.js'
import { insertCollection, insertMembership } from './support/collections.js'
import { createDeleteOp, createOp } from './support/ops.js'
import { buildTestApp, createEmail, setUpDatabase } from './support/testApp.js'
import { startUpload } from './support/uploads.js'

const getDatabaseUrl = setUpDatabase()

const MEMBERSHIPS_BY_ACTOR = {
  owner: null,
  editor: { role: 'editor', state: 'active' },
  viewer: { role: 'viewer', state: 'active' },
  invited: { role: 'editor', state: 'invited' },
  removed: { role: 'editor', state: 'removed' },
  stranger: null
}
const OWNER = ['owner']
const EDITORS = ['owner', 'editor']
const MEMBERS = ['owner', 'editor', 'viewer']

const createPostReference = () => ({ postId: randomUUID() })
const SHARED = { create: EDITORS, edit: EDITORS, delete: OWNER }
const STRUCTURAL = { create: EDITORS, edit: EDITORS, delete: EDITORS }
const AUTHORED = { create: MEMBERS, edit: [], delete: OWNER }
/** The table's collection is not a chat. chat.test.js covers one that is. */
const CHAT_ONLY = { create: [], edit: [], delete: [] }
const VAULT_ONLY = { create: [], edit: [], delete: [] }

/** Who may create a record in a collection, and who may edit or delete another member's. */
const ENTITY_TABLE = {
  person: SHARED,
  memory: SHARED,
  tree: SHARED,
  book: SHARED,
  media: { ...SHARED, createReferences: () => ({ kind: 'photo', fileIds: [randomUUID()] }) },
  treeNode: { ...STRUCTURAL, createReferences: () => ({ treeId: randomUUID() }) },
  relation: { ...STRUCTURAL, createReferences: () => ({ treeId: randomUUID(), kind: 'spouse', fromPersonId: randomUUID(), toPersonId: randomUUID() }) },
  post: AUTHORED,
  comment: { ...AUTHORED, createReferences: createPostReference },
  reaction: { ...AUTHORED, createReferences: createPostReference },
  message: CHAT_ONLY,
  face: VAULT_ONLY,
  personNote: VAULT_ONLY,
  reminder: VAULT_ONLY,
  setting: VAULT_ONLY
}

const createEntityOp = (entity, fields) => createOp({ entity, references: ENTITY_TABLE[entity].createReferences?.() ?? {}, ...fields })
const createRotation = ({ owner }) => ({ keyVersion: 1, encBlob: 'AAAA', wrappedKeys: [{ userId: owner.user.id, wrappedKey: 'AAAA' }] })
const sendPlainRequest = (createBody) => ({ actor, method, url, ...scene }) => actor.sendRequest(method, url, createBody?.(scene))

function createThreadRows (entity, name) {
  return {
    [`list${name}s`]: [MEMBERS, sendPlainRequest()],
    [`save${name}`]: [MEMBERS, sendPlainRequest(() => ({ updatedAt: 1, keyVersion: 1, references: createEntityOp(entity).references, encBlob: 'AAAA' }))],
    [`delete${name}`]: [OWNER, async ({ actor, author, collectionId, id, method, url }) => {
      await author.pushOps([createEntityOp(entity, { id, collectionId })])
      return actor.sendRequest(method, url)
    }]
  }
}

async function uploadFile ({ serverUrl, id }, { token }) {
  const { stream, finish } = startUpload(serverUrl, token, { fileId: id, byteCount: 1 })
  stream.write('x')
  return finish()
}

const listFile = ({ collectionId, id }, user) => user.pushOps([createOp({ entity: 'media', collectionId, references: { kind: 'photo', fileIds: [id] } })])
const convertToResponse = (isAllowed) => ({ statusCode: isAllowed ? 200 : 403 })

/** By operationId: who gets a success, and the request. */
const ROUTE_TABLE = {
  listCollections: [[...MEMBERS, 'invited'], async (scene) => convertToResponse((await sendPlainRequest()(scene)).body.includes(scene.collectionId))],
  listScopes: [MEMBERS, async (scene) => convertToResponse((await sendPlainRequest()(scene)).body.includes(scene.collectionId))],
  getChanges: [MEMBERS, ({ actor, collectionId }) => actor.sendRequest('GET', `/changes?collectionId=${collectionId}`)],
  pushOps: [EDITORS, async ({ actor, collectionId }) => convertToResponse((await actor.pushOps([createOp({ collectionId })]))[0].status === 'applied')],
  updateCollection: [OWNER, sendPlainRequest(() => ({ keyVersion: 1, encBlob: 'AAAA' }))],
  deleteCollection: [OWNER, ({ actor, method, url }) => actor.sendRequest(method, `${url}?version=0`)],
  moveRecords: [OWNER, sendPlainRequest(() => ({ direction: 'in', moves: [] }))],
  inviteMember: [OWNER, sendPlainRequest(() => ({ email: createEmail(), role: 'viewer', keyVersion: 1 }))],
  grantKeys: [OWNER, sendPlainRequest(({ author }) => ({ userId: author.user.id, wrappedKeys: ['AAAA'] }))],
  changeRole: [OWNER, sendPlainRequest(() => ({ role: 'viewer' }))],
  removeMember: [OWNER, sendPlainRequest(createRotation)],
  rotateKey: [OWNER, sendPlainRequest(createRotation)],
  acceptInvitation: [[...MEMBERS, 'invited'], sendPlainRequest()],
  leaveCollection: [['editor', 'viewer', 'invited'], sendPlainRequest()],
  uploadFile: [EDITORS, async (scene) => {
    await listFile(scene, scene.actor)
    return uploadFile(scene, scene.actor)
  }],
  downloadFile: [MEMBERS, async (scene) => {
    await listFile(scene, scene.author)
    await uploadFile(scene, scene.author)
    return sendPlainRequest()(scene)
  }],
  ...createThreadRows('post', 'Post'),
  ...createThreadRows('comment', 'Comment'),
  ...createThreadRows('reaction', 'Reaction')
}

/** These name no collection: they are public, or concern only the session's own account. */
const ROUTES_WITHOUT_COLLECTION = [
  'createCollection',
  'createKeys',
  'deleteAccount',
  'detectFaces',
  'endSession',
  'exchangeLoginCode',
  'getHealth',
  'getUser',
  'listProviders',
  'listSessions',
  'listPrompts',
  'readChart',
  'receiveAppStoreNotification',
  'receiveGooglePlayNotification',
  'receiveLoginForm',
  'receiveLoginRedirect',
  'requestEmailCode',
  'signOut',
  'startSocialLogin',
  'submitPurchase',
  'updateUser',
  'updateVaultKey',
  'verifyEmailCode'
]

const ROUTES = Object.entries(JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url))).paths)
  .flatMap(([path, operations]) => Object.entries(operations).map(([method, { operationId }]) => ({ path, method: method.toUpperCase(), operationId })))

/** Returns the actors for whom `isAllowed` holds. Each gets a new collection, with one more editor as the author of existing records. */
async function listAllowedActors (context, isAllowed) {
  const { fastify, pool, signIn } = await buildTestApp(context, getDatabaseUrl(), { relaxesRateLimits: true })
  const serverUrl = await fastify.listen({ host: '127.0.0.1', port: 0 })
  const [owner, author, otherUser] = [await signIn(), await signIn(), await signIn()]
  const allowedActors = []
  for (const [actorName, membership] of Object.entries(MEMBERSHIPS_BY_ACTOR)) {
    const collectionId = await insertCollection(pool, owner.user.id)
    await insertMembership(pool, { collectionId, userId: author.user.id, role: 'editor' })
    const { rows: [{ id: membershipId }] } = await pool.query('SELECT id FROM membership WHERE collection_id = $1 AND user_id = $2', [collectionId, author.user.id])
    if (membership) await insertMembership(pool, { collectionId, userId: otherUser.user.id, ...membership })
    const actor = actorName === 'owner' ? owner : otherUser
    if (await isAllowed({ serverUrl, owner, author, actor, collectionId, membershipId, id: randomUUID() })) allowedActors.push(actorName)
  }
  return allowedActors
}

test('the table has every route', () => {
  assert.deepEqual([...Object.keys(ROUTE_TABLE), ...ROUTES_WITHOUT_COLLECTION].sort(), ROUTES.map((route) => route.operationId).sort())
})

test('the table has every entity', () => {
  assert.deepEqual(Object.keys(ENTITY_TABLE).sort(), Object.keys(ENTITIES).sort())
})

for (const { path, method, operationId } of ROUTES.filter((route) => ROUTE_TABLE[route.operationId])) {
  const [expectedActors, sendRequest] = ROUTE_TABLE[operationId]
  test(`${method} ${path} succeeds only for ${expectedActors.join(', ')}`, async (context) => {
    const allowedActors = await listAllowedActors(context, async (scene) => {
      const { statusCode } = await sendRequest({ ...scene, method, url: path.replace(/{(\w+)}/g, (match, name) => scene[name]) })
      assert.ok([200, 204, 403, 404, 422].includes(statusCode), `statusCode ${statusCode} is neither a success nor a refusal`)
      return statusCode < 300
    })
    assert.deepEqual(allowedActors, expectedActors)
  })
}

const OP_FACTORIES_BY_ACTION = {
  create: (storedOp) => createEntityOp(storedOp.entity, { collectionId: storedOp.collectionId }),
  edit: (storedOp) => ({ ...storedOp, opId: randomUUID(), updatedAt: storedOp.updatedAt + 1 }),
  delete: ({ entity, id, collectionId }) => createDeleteOp({ entity, id, collectionId })
}

for (const [entity, expectedActorsByAction] of Object.entries(ENTITY_TABLE)) {
  for (const [action, createActionOp] of Object.entries(OP_FACTORIES_BY_ACTION)) {
    test(`${action} of a ${entity} in a collection is applied only for [${expectedActorsByAction[action]}]`, async (context) => {
      const allowedActors = await listAllowedActors(context, async ({ author, actor, collectionId }) => {
        const storedOp = createEntityOp(entity, { collectionId })
        await author.pushOps([storedOp])
        return (await actor.pushOps([createActionOp(storedOp)]))[0].status === 'applied'
      })
      assert.deepEqual(allowedActors, expectedActorsByAction[action])
    })
  }
}
