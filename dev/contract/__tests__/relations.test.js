import { randomUUID } from 'node:crypto'
import { signUpDevice, unlockDevice } from '../../testing/createTestDevice.js'
import { parseFamily } from '../../testing/parseFamily.js'
import { createDeleteOp, createOp, signInClient } from '../clients.js'
import { CONTRACT_SERVERS } from '../servers.js'

const PERSON_IDS = Object.fromEntries([...'ABCD'].map((name) => [name, randomUUID()]))
const TREE_ID = randomUUID()

function createRelationOps (text, treeId = TREE_ID) {
  return parseFamily(text).relations.map(({ kind, fromPersonId, toPersonId }) =>
    createOp({ entity: 'relation', references: { treeId, kind, fromPersonId: PERSON_IDS[fromPersonId], toPersonId: PERSON_IDS[toPersonId] } }))
}

describe.each(CONTRACT_SERVERS)('%s', (serverName, startServer) => {
  let server, api
  beforeAll(async () => { server = await startServer() })
  afterAll(() => server.close())
  beforeEach(async () => { ({ api } = await signInClient(server)) })

  const getLastResult = async (ops, client = api) => (await client.sync.pushOps(ops)).results.at(-1)

  describe.each([
    ['relation_self_link', 'A+B', 'A>A'],
    ['relation_cycle', 'A>B B>C C>D', 'D>A'],
    ['relation_duplicate', 'A+B', 'B+A'],
    ['relation_parent_limit', 'A+B>C', 'D>C']
  ])('%s', (code, storedText, newText) => {
    test('is refused against stored relations', async () => {
      await getLastResult(createRelationOps(storedText))
      expect(await getLastResult(createRelationOps(newText))).toMatchObject({ status: 'refused', error: { statusCode: 422, code } })
    })

    test('is refused within one batch', async () => {
      expect(await getLastResult(createRelationOps(`${storedText} ${newText}`))).toMatchObject({ error: { code } })
    })
  })

  test('a relation can be edited', async () => {
    const [op] = createRelationOps('A>B')
    await getLastResult([op])
    expect(await getLastResult([{ ...op, opId: randomUUID(), updatedAt: op.updatedAt + 1 }])).toMatchObject({ status: 'applied' })
  })

  test('a batch can delete a relation and add its reverse', async () => {
    const [op] = createRelationOps('A>B')
    await getLastResult([op])
    expect(await getLastResult([createDeleteOp({ entity: 'relation', id: op.id }), ...createRelationOps('B>A')])).toMatchObject({ status: 'applied' })
  })

  test('the rules apply to each tree separately', async () => {
    await getLastResult(createRelationOps('A>B'))
    expect(await getLastResult(createRelationOps('B>A', randomUUID()))).toMatchObject({ status: 'applied' })
  })

  test('the rules apply to each scope separately', async () => {
    await getLastResult(createRelationOps('A>B'))
    expect(await getLastResult(createRelationOps('B>A'), (await signInClient(server)).api)).toMatchObject({ status: 'applied' })
  })

  test('two offline devices cannot combine into a cycle', async () => {
    const { library: phone, email } = await signUpDevice(server)
    const { library: tablet } = await unlockDevice(server, { email })
    const treeId = await phone.trees.createTree({ name: 'Family' })
    await phone.trees.addToTree(treeId, { newPeople: [{ id: PERSON_IDS.A, name: 'A' }, { id: PERSON_IDS.B, name: 'B' }] })
    for (const library of [phone, tablet]) await library.sync.synchronize()

    await phone.trees.addToTree(treeId, { relations: [{ kind: 'parent', fromPersonId: PERSON_IDS.A, toPersonId: PERSON_IDS.B }] })
    await tablet.trees.addToTree(treeId, { relations: [{ kind: 'parent', fromPersonId: PERSON_IDS.B, toPersonId: PERSON_IDS.A }] })
    for (const library of [phone, tablet]) await library.sync.synchronize()

    expect((await tablet.trees.getTreeGraph(treeId)).relations).toMatchObject([{ fromPersonId: PERSON_IDS.A }])
    expect(await tablet.otherVersions.listOtherVersions()).toMatchObject([{ reason: 'relation_cycle' }])
    await Promise.all([phone.close(), tablet.close()])
  })
})
