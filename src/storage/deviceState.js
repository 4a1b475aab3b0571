// Named JSON values that stay in this device's encrypted database and are never synced.

/** @returns {Promise<unknown>} undefined if `name` has no value. */
export async function readDeviceState (queryable, name) {
  const row = await queryable.get('SELECT value FROM device_state WHERE name = ?', [name])
  return row && JSON.parse(row.value)
}

/** @returns {Promise<Map<string, unknown>>} Those of `names` that have a value. */
export async function readDeviceStates (queryable, names) {
  const rows = await queryable.all('SELECT name, value FROM device_state WHERE name IN (SELECT value FROM json_each(?))', [JSON.stringify(names)])
  return new Map(rows.map((row) => [row.name, JSON.parse(row.value)]))
}

export function writeDeviceState (queryable, name, value) {
  return queryable.run('INSERT OR REPLACE INTO device_state (name, value) VALUES (?, ?)', [name, JSON.stringify(value)])
}
