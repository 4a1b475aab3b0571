import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'
import { parseFamily, saveFamily } from '../../../../dev/testing/parseFamily.js'
import { getFamilyEvents } from '../../../domain/kinship/closeFamily.js'
import { getRelationText } from '../../../domain/personText.js'

let library

const getText = async (id) => getRelationText(await library.people.getPerson(id))

beforeEach(async () => {
  library = await openLocalLibrary()
  await library.settings.setSetting('selfPersonId', 'Me')
})

afterEach(() => library.close())

describe('relation text', () => {
  test.each([
    ['mother', 'Her+A>Me'],
    ['mother', 'Her>Me:adoptive'],
    ['great-grandmother', 'Her>A A>B B>Me'],
    ['third great-granddaughter', 'Me>A A>B B>C C>D D>Her'],
    ['sister', 'A+B>Me,Her'],
    ['sister', 'Me=A A=Her'],
    ['half-sister', 'A+B>Me A+C>Her'],
    ['stepsister', 'A>Me B>Her A+B'],
    ['stepmother', 'A>Me A+Her'],
    ['stepdaughter', 'Me+A A>Her'],
    ['foster mother', 'Her>Me:foster'],
    ['aunt', 'A>Me A=Her'],
    ['great-aunt', 'A>B,Her B>C C>Me'],
    ['aunt by marriage', 'A>B,C B>Me C+Her'],
    ['niece', 'A>Me,B B>Her'],
    ['cousin', 'A>B,C B>Me C>Her'],
    ['second cousin once removed', 'A>B,C B>D D>Me C>E E>F F>Her'],
    ['wife', 'A>B,C B>Me C>Her Me+Her'],
    ['mother-in-law', 'Me+A Her>A'],
    ['daughter-in-law', 'Me>A A+Her'],
    ['sister-in-law', 'Me=A A+Her'],
    ['sister-in-law', 'Me+A B>A,Her'],
    ['sister-in-law', 'Me+A A=B B+Her']
  ])('is "your %s" in %s', async (expectedTerm, text) => {
    await saveFamily(library, text, { Her: { gender: 'female' } })

    expect(await getText('Her')).toBe(`your ${expectedTerm}`)
  })

  test('is neutral without a gender', async () => {
    await saveFamily(library, 'A>B B>Me')

    expect(await getText('A')).toBe('your grandparent')
  })

  test('is empty for someone unrelated', async () => {
    await saveFamily(library, 'A>B Me')

    expect(await getText('A')).toBe('')
  })

  test("is the user's own label if there is one", async () => {
    await saveFamily(library, 'A>Me')
    await library.people.savePerson({ relationLabel: 'Mamma' }, await library.people.getPerson('A'))

    expect(await getText('A')).toBe('Mamma')
  })

  test('joins several trees', async () => {
    await saveFamily(library, 'A>Me')
    await saveFamily(library, 'B>A')

    expect(await getText('B')).toBe('your grandparent')
  })

  test('tolerates trees that contradict each other', async () => {
    await saveFamily(library, 'A>B B>C Me>D')
    await saveFamily(library, 'C>A')

    expect(await getText('C')).toBe('')
  })

  test('follows a new relation after it was cached', async () => {
    const treeId = await saveFamily(library, 'A Me')
    await getText('A')

    await library.trees.addToTree(treeId, parseFamily('Me>A'))

    expect(await getText('A')).toBe('your child')
  })

  test('marks a marriage that has ended', async () => {
    const treeId = await saveFamily(library, 'A+Me')
    const [{ id }] = await library.records.list('relation')

    await library.trees.updateRelation(treeId, id, { hasEnded: true })

    expect(await getText('A')).toBe('your former partner')
  })
})

describe('in a family', () => {
  beforeEach(() => saveFamily(library, 'Ingrid+Karl>Rosa,Birgit Rosa+Erik>Me,Nils Birgit>Elin Erik+Tora>Ulf', {
    ...Object.fromEntries(['Birgit', 'Elin'].map((name) => [name, { gender: 'female' }])),
    ...Object.fromEntries(['Karl', 'Erik', 'Ulf'].map((name) => [name, { gender: 'male' }])),
    Ingrid: { gender: 'female', birthDate: '1924' },
    Rosa: { gender: 'female', birthDate: '1950-03-12' },
    Nils: { gender: 'male', birthDate: '1980-11-20' }
  }))

  test.each([
    ['my grandmother', ['Ingrid']],
    ['My Grandma', ['Ingrid']],
    ['my grandparents', ['Ingrid', 'Karl']],
    ['my grandm', ['Ingrid']],
    ['my brothers', ['Nils', 'Ulf']],
    ['my half brother', ['Ulf']],
    ['my cousins', ['Elin']],
    ['Rosa’s children', ['Me', 'Nils']],
    ['children of Rosa', ['Me', 'Nils']],
    ["nils' father", ['Erik']],
    ["my mum's sister", ['Birgit']],
    ['my wife', []]
  ])('searching for "%s" finds %j', async (queryText, expectedNames) => {
    expect((await library.search.searchPeople(queryText)).map((person) => person.name).sort()).toEqual(expectedNames)
  })

  test('a relative combines with other words of a query', async () => {
    const id = await library.memories.saveMemory({ title: 'Sauna', personIds: ['Ingrid'] })
    await library.memories.saveMemory({ title: 'Sauna', personIds: ['Karl'] })

    expect((await library.search.search('sauna with my grandmother')).results.map((result) => result.id)).toEqual([id])
  })

  test('close family is partners, children, parents, then siblings', async () => {
    const relatives = await library.relatives.listCloseFamily('Rosa')

    expect(relatives.filter(({ kinship }) => kinship.type !== 'step').map(({ person }) => person.name)).toEqual(['Erik', 'Nils', 'Me', 'Ingrid', 'Karl', 'Birgit'])
  })

  test("a child's birth is an event of the parent", async () => {
    const events = getFamilyEvents(await library.people.getPerson('Rosa'), await library.relatives.listCloseFamily('Rosa'))

    expect(events).toMatchObject([{ date: '1980-11-20', title: 'Nils was born', detail: 'Rosa was 30' }])
  })
})
