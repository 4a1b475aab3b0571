// Builds FTS5 expressions. Each term is quoted and comes from `foldWord` or a facet, so typed text is never syntax.

const quoteTerm = (term) => `"${term}"`
const quotePrefix = (term) => `"${term}"*`
const quoteFacet = (facet) => facet.endsWith('*') ? quotePrefix(facet.slice(0, -1)) : quoteTerm(facet)
const joinExpressions = (expressions, operator) => expressions.length === 1 ? expressions[0] : `(${expressions.join(operator)})`

export const matchAll = (expressions) => joinExpressions(expressions, ' AND ')
export const matchAnyFacet = (facets) => joinExpressions(facets.map(quoteFacet), ' OR ')

/**
 * @param {import('./parseQuery.js').Clause[]} clauses
 * @param {{ columns?: string, isWholeWord?: boolean, isTextOnly?: boolean }} [options] `columns` restricts text, not facets.
 */
export function matchClauses (clauses, { columns, isWholeWord = false, isTextOnly = false } = {}) {
  return matchAll(clauses.map(({ phrases, isPrefix, joinedTerms, corrections, facets }) => {
    const alternatives = isWholeWord || !isPrefix ? phrases.map(quoteTerm) : phrases.concat(joinedTerms).map(quotePrefix)
    const textExpression = joinExpressions(alternatives.concat(corrections.map(quoteTerm)), ' OR ')
    const columnExpression = columns ? `{${columns}}: ${textExpression}` : textExpression
    return isTextOnly || facets.length === 0 ? columnExpression : `(${columnExpression} OR ${matchAnyFacet(facets)})`
  }))
}

/** Matches the clauses as adjacent words, in the order typed. */
export function matchAdjacentWords (clauses) {
  return quotePrefix(clauses.map((clause) => clause.phrases[0]).join(' '))
}

/** Matches a name or title that starts with `clause`. */
export function matchHeadingStart (clause) {
  return `heading: ^${quotePrefix(clause.phrases[0])}`
}
