/** What one person can be to another, as `createRelationForRole` takes it, with the user's word for it. */
export const RELATION_ROLES = [
  { role: 'parent', noun: 'parent', icon: 'arrow-up-outline' },
  { role: 'spouse', noun: 'partner', icon: 'heart-outline' },
  { role: 'child', noun: 'child', icon: 'arrow-down-outline' },
  { role: 'sibling', noun: 'sibling', icon: 'swap-horizontal-outline' }
]
