import { defineObject, uuidSchema } from '../../schemas/common.js'
import { createRelationRule } from '../../trees/relationRule.js'
import { selectRelevantRelations } from '../../trees/relations.js'

/** @type {import('./index.js').EntityDefinition} */
export const relation = {
  referencesSchema: defineObject({
    treeId: uuidSchema,
    kind: { type: 'string', enum: ['parent', 'spouse', 'sibling'] },
    fromPersonId: uuidSchema,
    toPersonId: uuidSchema
  }),
  writePolicy: 'structural',

  async loadRule ({ client, userId, ops }) {
    return createRelationRule(await selectRelevantRelations(client, userId, ops.filter(({ op }) => op === 'upsert')))
  }
}
