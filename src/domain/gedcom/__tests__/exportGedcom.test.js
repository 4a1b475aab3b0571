import { FAMILY_LINES, createGedcomText } from '../../../../dev/testing/gedcomFiles.js'
import { exportGedcom } from '../exportGedcom.js'
import { importGedcom } from '../importGedcom.js'

const family = importGedcom(Buffer.from(createGedcomText(FAMILY_LINES)))
const reimportGraph = (graph) => importGedcom(Buffer.from(exportGedcom(graph, { includePrivateNotes: true })))

function describeGraph ({ people, relations }) {
  const getIndex = (personId) => people.findIndex(({ id }) => id === personId)
  return {
    people: people.map(({ id, importKey, ...fields }) => fields),
    relations: new Set(relations.map((relation) => ({ ...relation, fromPersonId: getIndex(relation.fromPersonId), toPersonId: getIndex(relation.toPersonId) })))
  }
}

const [anders, signe, son, daughter] = family.people.map(({ id }) => id)

test.each([
  ['a married couple with children', family.relations],
  ['parents who are not a couple, one of them a step-parent', [
    { kind: 'parent', fromPersonId: anders, toPersonId: son, parentType: 'step' },
    { kind: 'parent', fromPersonId: signe, toPersonId: son, parentType: 'birth' }
  ]],
  ['two divorced women', [{ kind: 'spouse', fromPersonId: signe, toPersonId: daughter, startDate: null, endDate: null, hasEnded: true }]],
  ['siblings without parents', [{ kind: 'sibling', fromPersonId: son, toPersonId: daughter }]]
])('export then import gives the same tree for %s', (title, relations) => {
  const graph = { people: family.people, relations }
  expect(describeGraph(reimportGraph(graph))).toEqual(describeGraph(graph))
})

test('keeps a note that is long and looks like GEDCOM as text', () => {
  const notes = `@N1@\n0 TRLR\n\n${'ida@example.org 🌻 '.repeat(40)}end`
  expect(reimportGraph({ people: [{ id: 'a', name: 'Ida', notes }], relations: [] }).people).toMatchObject([{ notes }])
})

test('leaves private notes out by default', () => {
  expect(exportGedcom(family)).not.toContain('Kept bees')
})
