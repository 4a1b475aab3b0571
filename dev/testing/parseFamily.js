/**
 * Builds people and relations from statements: "Anna+Bo" are spouses, "Anna+Bo>Cy,Di" also have children,
 * "Anna>Cy" is one parent, "Anna>Cy:step" gives a parent type, and "Cy=Di" are siblings. A person's id is their name.
 * @param {string} text Statements separated by spaces.
 * @param {Record<string, object>} [fieldsByName] More Person fields.
 */
export function parseFamily (text, fieldsByName = {}) {
  const relations = text.trim().split(/\s+/).flatMap((statement) => {
    const [, firstId, operator, secondId, childList, parentType = 'birth'] = /^(\w+)(?:([+=])(\w+))?(?:>([\w,]+)(?::(\w+))?)?$/.exec(statement)
    const parentIds = operator ? [firstId, secondId] : [firstId]
    return [
      ...operator ? [{ kind: operator === '+' ? 'spouse' : 'sibling', fromPersonId: firstId, toPersonId: secondId }] : [],
      ...(childList?.split(',') ?? []).flatMap((toPersonId) => parentIds.map((fromPersonId) => ({ kind: 'parent', fromPersonId, toPersonId, parentType })))
    ]
  })
  const names = new Set(text.replace(/:\w+/g, '').match(/\w+/g))
  return { people: [...names].map((name) => ({ id: name, name, ...fieldsByName[name] })), relations }
}

/** Saves `parseFamily(text, fieldsByName)` as a new tree, and returns the tree's id. The ids suit a library that does not sync. */
export async function saveFamily ({ trees }, text, fieldsByName) {
  const { people, relations } = parseFamily(text, fieldsByName)
  const treeId = await trees.createTree({ name: 'Family' })
  await trees.addToTree(treeId, { newPeople: people, relations })
  return treeId
}
