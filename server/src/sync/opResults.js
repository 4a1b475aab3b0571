/** @typedef {Map<string, { version: number, replaced?: object }>} AppliedResults The results of applied ops, by `opId`. */

/** @returns {Promise<AppliedResults>} Includes those of `opIds` that the user applied before. */
export async function selectAppliedResults (client, userId, opIds) {
  if (opIds.length === 0) return new Map()
  const { rows } = await client.query(
    'SELECT op_ids, results FROM applied_batch WHERE user_id = $1 AND EXISTS (SELECT FROM unnest(op_ids) AS op_id WHERE op_id = ANY($2))',
    [userId, opIds]
  )
  return new Map(rows.flatMap((row) => row.op_ids.map((opId, index) => [opId, row.results[index]])))
}

/** @param {AppliedResults} appliedResults */
export async function insertAppliedResults (client, userId, appliedResults) {
  await client.query({
    name: 'insertAppliedResults',
    text: 'INSERT INTO applied_batch (user_id, op_ids, results) VALUES ($1, $2, $3)',
    values: [userId, [...appliedResults.keys()], JSON.stringify([...appliedResults.values()])]
  })
}
