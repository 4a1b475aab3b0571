/** Union-find over any values. */
export function createDisjointSets () {
  const parentsByValue = new Map()

  function findRoot (value) {
    let root = value
    while (parentsByValue.has(root)) root = parentsByValue.get(root)
    for (let current = value; current !== root;) {
      const parent = parentsByValue.get(current)
      parentsByValue.set(current, root)
      current = parent
    }
    return root
  }

  /** Returns false if both values were in one set already. */
  function mergeSets (value, otherValue) {
    const root = findRoot(value)
    const otherRoot = findRoot(otherValue)
    if (root !== otherRoot) parentsByValue.set(otherRoot, root)
    return root !== otherRoot
  }

  return { findRoot, mergeSets }
}
