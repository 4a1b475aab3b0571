const NOUNS = {
  parent: { female: 'mother', male: 'father', neutral: 'parent' },
  child: { female: 'daughter', male: 'son', neutral: 'child' },
  sibling: { female: 'sister', male: 'brother', neutral: 'sibling' },
  parentsSibling: { female: 'aunt', male: 'uncle', neutral: 'aunt or uncle' },
  siblingsChild: { female: 'niece', male: 'nephew', neutral: 'niece or nephew' },
  partner: { female: 'wife', male: 'husband', neutral: 'partner' }
}
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth']
const MAX_SPELLED_GREAT_COUNT = 2

const formatGreats = (count) => count > MAX_SPELLED_GREAT_COUNT ? `${ORDINALS[count - 1]} great-` : 'great-'.repeat(count)

const formatGenerations = (count) => count === 1 ? '' : `${formatGreats(count - 2)}grand`

function formatCousin ({ upCount, downCount }) {
  const degree = Math.min(upCount, downCount) - 1
  const removal = Math.abs(upCount - downCount)
  if (removal === 0) return degree === 1 ? 'cousin' : `${ORDINALS[degree - 1]} cousin`
  return `${ORDINALS[degree - 1]} cousin ${['once', 'twice'][removal - 1] ?? `${removal} times`} removed`
}

function formatBloodTerm (kinship, getNoun) {
  const { upCount, downCount } = kinship
  if (downCount === 0) return formatGenerations(upCount) + getNoun('parent')
  if (upCount === 0) return formatGenerations(downCount) + getNoun('child')
  if (upCount === 1 && downCount === 1) return getNoun('sibling')
  if (downCount === 1) return formatGreats(upCount - 2) + getNoun('parentsSibling')
  if (upCount === 1) return formatGreats(downCount - 2) + getNoun('siblingsChild')
  return formatCousin(kinship)
}

/**
 * Returns the English term, such as "great-aunt" or "second cousin once removed". It is neutral unless `gender` is female or male.
 * @param {import('./findKinship.js').Kinship} kinship At most 10 generations up and down.
 */
export function formatKinship (kinship, gender) {
  const { type, upCount, downCount, isHalf } = kinship
  const getNoun = (name) => NOUNS[name][gender] ?? NOUNS[name].neutral
  if (type === 'partner') return getNoun('partner')
  if (type === 'formerPartner') return `former ${getNoun('partner')}`

  const term = formatBloodTerm(kinship, getNoun)
  const isImmediate = upCount <= 1 && downCount <= 1
  if (type === 'foster') return `foster ${term}`
  if (type === 'step') return `${isImmediate ? 'step' : 'step-'}${term}`
  if (type === 'inLaw') return isImmediate || upCount === 0 || downCount === 0 ? `${term}-in-law` : `${term} by marriage`
  return isHalf ? `half${term.includes(' ') ? ' ' : '-'}${term}` : term
}
