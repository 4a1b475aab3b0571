import { getUpcomingDateIn } from './demoDates.js'

const FAMILIES = [
  { partnerKeys: ['karl', 'ingrid'], startDate: '1947-06-21', childKeys: ['rosa', 'birgit'] },
  { partnerKeys: ['gustav', 'astrid'], startDate: '1943', childKeys: ['sven', 'erik'] },
  { partnerKeys: ['mateo', 'carmen'], startDate: '1976-09-11', childKeys: ['jose', 'rosalia'] },
  { partnerKeys: ['rosa', 'erik'], startDate: getUpcomingDateIn(1974, 21), childKeys: ['maja', 'nils'] },
  { partnerKeys: ['birgit', 'olof'], startDate: '1977-05-28', childKeys: ['elin'] },
  { partnerKeys: ['maja', 'jose'], startDate: '2014-08-16', childKeys: ['leo', 'ida'] },
  { partnerKeys: ['nils', 'amara'], startDate: '2010-07-03', childKeys: ['tove', 'emeka'] },
  { partnerKeys: ['elin', 'yuki'], startDate: '2013-06-15', childKeys: ['hana'], parentType: 'adoptive' }
]

/**
 * Writes the Lind family's tree into `library`.
 * @param {Record<string, string>} personIdsByKey From `seedFamily`.
 * @returns {Promise<string>} The tree's id.
 */
export async function seedTree (library, personIdsByKey) {
  const builder = library.trees.createBuilderForNewTree({ name: 'The Lind family', rootPersonId: personIdsByKey.rosa })
  for (const { partnerKeys, startDate, childKeys, parentType } of FAMILIES) {
    const partnerIds = partnerKeys.map((key) => personIdsByKey[key])
    builder.addRelation({ kind: 'spouse', fromPersonId: partnerIds[0], toPersonId: partnerIds[1], startDate })
    for (const fromPersonId of partnerIds) {
      for (const key of childKeys) builder.addRelation({ kind: 'parent', fromPersonId, toPersonId: personIdsByKey[key], parentType })
    }
  }
  await library.records.commit(builder.getEdits())
  return builder.treeId
}
