import { createMessageRule } from '../../chat/messageRule.js'
import { defineObject } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const message = {
  referencesSchema: defineObject({}),
  writePolicy: 'authored',

  async loadRule ({ client, userId, ops }) {
    const { rows } = await client.query(
      'SELECT id, kind, is_direct AS "isDirect", is_read_only AS "isReadOnly" FROM collection WHERE id = ANY($1)',
      [ops.map((op) => op.collectionId)]
    )
    return createMessageRule(userId, new Map(rows.map((row) => [row.id, row])))
  }
}
