import { matchAdjacentWords, matchAll, matchAnyFacet, matchClauses, matchHeadingStart } from './matchExpression.js'

/** @typedef {{ table: string, expression: string }} RankGroup A document ranks with the first group that matches it. */

/** One letter is the start of a word, even where it is also a word. */
const hasWholeWords = (clauses) => !/^[a-z]$/.test(clauses.at(-1).phrases[0])

function getPersonGroups ({ clauses, exactFacet }) {
  const wholeWords = hasWholeWords(clauses)
  const wholeName = matchClauses(clauses, { columns: 'heading', isWholeWord: true, isTextOnly: true })
  const namePrefix = matchClauses(clauses, { columns: 'heading', isTextOnly: true })
  const nameStart = matchHeadingStart(clauses[0])
  return [
    matchAll([matchAnyFacet([exactFacet]), namePrefix]),
    wholeWords && matchAll([nameStart, wholeName]),
    wholeWords && wholeName,
    wholeWords && matchClauses(clauses, { columns: 'heading alias', isWholeWord: true, isTextOnly: true }),
    matchAll([nameStart, namePrefix]),
    namePrefix,
    matchClauses(clauses, { columns: 'heading alias', isTextOnly: true }),
    matchClauses(clauses, { columns: 'heading alias' }),
    wholeWords && matchClauses(clauses, { isWholeWord: true }),
    matchClauses(clauses)
  ].filter(Boolean).map((expression) => ({ table: 'search_person', expression }))
}

function getMemoryGroups ({ clauses, exactFacet }) {
  const wholeWords = hasWholeWords(clauses)
  const wholeMatch = wholeWords && matchClauses(clauses, { isWholeWord: true })
  const match = matchClauses(clauses)
  const headingExpressions = [
    matchAll([matchAnyFacet([exactFacet]), match]),
    wholeWords && matchClauses(clauses, { columns: 'heading', isWholeWord: true, isTextOnly: true }),
    wholeWords && matchClauses(clauses, { columns: 'heading', isWholeWord: true }),
    matchClauses(clauses, { columns: 'heading' }),
    wholeMatch,
    match
  ]
  const bodyExpressions = [clauses.length > 1 && matchAdjacentWords(clauses), wholeMatch, match]
  return [
    ...headingExpressions.filter(Boolean).map((expression) => ({ table: 'search_memory_heading', expression })),
    ...bodyExpressions.filter(Boolean).map((expression) => ({ table: 'search_memory', expression }))
  ]
}

/**
 * Returns the rank groups of `query`, best first. The last one matches every result.
 * @param {'person' | 'memory'} kind
 * @param {import('./parseQuery.js').Query} query Has at least one clause.
 * @returns {RankGroup[]}
 */
export function getRankGroups (kind, query) {
  const groups = kind === 'person' ? getPersonGroups(query) : getMemoryGroups(query)
  return groups.filter((group, index) => group.expression !== groups[index + 1]?.expression || group.table !== groups[index + 1].table)
}

/**
 * Ranks approximate matches by column, and the closest corrections before the others. The last two groups match
 * every result of `closestQuery` and of `widestQuery`.
 * @returns {RankGroup[]}
 */
export function getApproximateRankGroups (kind, { closestQuery, widestQuery }) {
  return [
    matchClauses(closestQuery.clauses, { columns: 'heading' }),
    matchClauses(closestQuery.clauses, { columns: 'heading alias' }),
    matchClauses(closestQuery.clauses),
    matchClauses(widestQuery.clauses)
  ].map((expression) => ({ table: `search_${kind}`, expression }))
}
