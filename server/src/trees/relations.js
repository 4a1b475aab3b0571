/**
 * Returns the live relations that the rules need for `ops`: those that point at one of their people or at an ancestor of one.
 * A cycle through new relations can pass through no others, so the rest of a large tree is not read.
 * @returns {Promise<import('./relationRule.js').RelationRecord[]>}
 */
export async function selectRelevantRelations (client, userId, ops) {
  const targets = ops.flatMap(({ collectionId, references: { treeId, fromPersonId, toPersonId } }) =>
    [fromPersonId, toPersonId].map((personId) => ({ scopeId: collectionId ?? userId, treeId, personId })))
  // OFFSET 0 keeps each step an index lookup while an import outgrows the table's statistics.
  const { rows } = await client.query(`
    WITH RECURSIVE reached (scope_id, tree_id, person_id, id, refs) AS (
      SELECT *, NULL::uuid, NULL::jsonb FROM unnest($1::uuid[], $2::text[], $3::text[])
      UNION
      SELECT reached.scope_id, tree_id, CASE WHEN link.refs ->> 'kind' = 'parent' THEN link.refs ->> 'fromPersonId' END, link.id, link.refs
      FROM reached, LATERAL (
        SELECT id, refs FROM relation
        WHERE refs ->> 'toPersonId' = person_id AND scope_id = reached.scope_id AND refs ->> 'treeId' = tree_id AND deleted_at IS NULL
        OFFSET 0
      ) AS link
    )
    SELECT id, scope_id AS "scopeId", refs AS "references" FROM reached WHERE id IS NOT NULL`,
  ['scopeId', 'treeId', 'personId'].map((name) => targets.map((target) => target[name])))
  return rows
}
