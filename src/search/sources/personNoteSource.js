import { listRecords } from '../../storage/recordQueries.js'
import { getPhoneFacets, getTagFacet } from '../facets.js'

const TEXT_FIELD_NAMES = ['relationLabel', 'notes', 'address', 'email', 'phone']

/** @type {import('./index.js').SearchSource} */
export const personNoteSource = {
  kind: 'person',
  entities: ['personNote'],
  getChangedIds: (transaction, changes) => changes.flatMap(({ record, previousRecord }) => (record ?? previousRecord)?.personId ?? []),

  async loadContents (queryable, personIds) {
    const notes = await listRecords(queryable, 'personNote', { parentIds: personIds })
    return notes.map((note) => ({
      id: note.personId,
      fields: [
        ...note.tags.map((text) => ({ name: 'tag', text, column: 'detail' })),
        ...TEXT_FIELD_NAMES.map((name) => ({ name, text: note[name], column: 'detail' }))
      ],
      facets: [...note.tags.map(getTagFacet), ...getPhoneFacets(note.phone)]
    }))
  }
}
