// A refusal from the server carries no names.
export const TREE_MESSAGES = {
  relation_self_link: ({ personNames: [name] = [] }) => `${name ?? 'Someone'} can’t be their own relative.`,
  relation_cycle: ({ personNames: [parentName, childName] = [] }) => childName
    ? `${parentName} can’t be a parent of ${childName}. That would make ${childName} their own ancestor.`
    : 'That link would make someone their own ancestor.',
  relation_duplicate: ({ personNames: [name, otherName] = [] }) =>
    `${otherName ? `${name} and ${otherName}` : 'Those two'} are already linked in this tree.`,
  relation_parent_limit: ({ personNames: [childName, ...parentNames] = [] }) => parentNames.length > 1
    ? `${childName} already has two parents, ${parentNames.join(' and ')}. Remove one of those links first.`
    : 'That child already has two parents in this tree.'
}
