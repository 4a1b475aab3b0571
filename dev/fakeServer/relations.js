import { getScopeId } from '../../server/src/sync/scopes.js'
import { createRelationRule } from '../../server/src/trees/relationRule.js'

export function loadRelationRule (state) {
  const liveRelations = [...state.recordsByKey.values()].filter((record) => record.entity === 'relation' && record.deletedAt === null)
  return createRelationRule(liveRelations.map((record) => ({ ...record, scopeId: getScopeId(record) })))
}
