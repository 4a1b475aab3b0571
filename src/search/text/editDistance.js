/**
 * Returns true if at most `maxEditCount` insertions, deletions, substitutions or transpositions turn `term` into
 * `otherTerm` or, with `isPrefix`, into a prefix of it. For one or two edits, trying each at the first difference
 * is several times faster than a distance matrix.
 */
export function isWithinEdits (term, otherTerm, maxEditCount, isPrefix = false) {
  if (maxEditCount === 0) return isPrefix ? otherTerm.startsWith(term) : otherTerm === term
  let index = 0
  while (index < term.length && term[index] === otherTerm[index]) index++
  const matchesRest = (skippedCount, otherSkippedCount) =>
    isWithinEdits(term.slice(index + skippedCount), otherTerm.slice(index + otherSkippedCount), maxEditCount - 1, isPrefix)
  const isTransposed = term[index] === otherTerm[index + 1] && term[index + 1] === otherTerm[index]
  return matchesRest(1, 1) || matchesRest(1, 0) || matchesRest(0, 1) || (isTransposed && matchesRest(2, 2))
}
