/** Appends `value` to the array that `map` holds under `key`. */
export function appendValue (map, key, value) {
  const values = map.get(key)
  if (values) values.push(value)
  else map.set(key, [value])
}

/** @template T, K @param {T[]} items @param {(item: T) => K} getKey @returns {Map<K, T[]>} */
export function groupBy (items, getKey) {
  const itemsByKey = new Map()
  for (const item of items) appendValue(itemsByKey, getKey(item), item)
  return itemsByKey
}
