export const messageIndex = {
  name: 'messageIndex',
  sql: "CREATE INDEX message_by_version ON record (collection_id, version, owner_id) WHERE entity = 'message' AND is_visible = 1;"
}
