import { correctQuery } from './corrections.js'
import { resolveFilters } from './filters.js'
import { matchAll, matchClauses } from './matchExpression.js'
import { getApproximateRankGroups, getRankGroups } from './rankGroups.js'

/**
 * The results of one kind. Exact sections come before approximate ones.
 * @typedef {{ kind: 'person' | 'memory', isApproximate: boolean, count: number }} Section
 *
 * @typedef {{ kind: 'person' | 'memory', id: string, isApproximate: boolean }} Hit
 */

const MIN_SUFFICIENT_RESULT_COUNT = 5

/**
 * With many exact results the words were probably typed as meant, and near misses would be noise.
 * Several words that are found together are no accident either, unless they are a name, which has many spellings.
 */
function needsCorrection (query, exactSections) {
  const exactCount = exactSections.reduce((sum, section) => sum + section.count, 0)
  const hasPerson = exactSections.some((section) => section.kind === 'person' && section.count > 0)
  return exactCount === 0 || (exactCount < MIN_SUFFICIENT_RESULT_COUNT && (query.clauses.length === 1 || hasPerson))
}

/** @param {import('./rankGroups.js').RankGroup[]} groups */
async function countMatches (database, groups) {
  const countSqls = groups.map(({ table }, index) => `(SELECT count(*) FROM ${table} WHERE ${table} MATCH ?) AS count_${index}`)
  const row = await database.get(`SELECT ${countSqls.join()}`, groups.map((group) => group.expression))
  return groups.map((_, index) => row[`count_${index}`])
}

/**
 * SQLite runs the arms of a UNION ALL in order and stops at the limit, so later rank groups cost nothing when earlier ones fill the page.
 * An arm needs at most `endIndex` rows: any more would follow that many distinct results.
 */
async function selectRankedIds (database, groups, { startIndex, endIndex }) {
  const armSqls = groups.map(({ table }, index) =>
    `SELECT * FROM (SELECT rowid AS hit_key FROM ${table} WHERE ${table} MATCH ?${index + 3} ORDER BY rowid LIMIT ?1 + ?2)`)
  const rows = await database.all(
    `SELECT (SELECT id FROM search_document WHERE sort_key = hit_key) AS id
     FROM (SELECT DISTINCT hit_key FROM (${armSqls.join(' UNION ALL ')}) LIMIT ?1 OFFSET ?2)`,
    [endIndex - startIndex, startIndex, ...groups.map((group) => group.expression)]
  )
  return rows.map((row) => row.id)
}

function getFilteredGroups ({ kind, filterExpressions }, query) {
  if (query.clauses.length === 0) return [{ table: `search_${kind}`, expression: matchAll(filterExpressions) }]
  return getRankGroups(kind, query).map(({ table, expression }) => ({ table, expression: matchAll([expression, ...filterExpressions]) }))
}

async function planExactSections (database, scopes, query) {
  const groupLists = scopes.map((scope) => getFilteredGroups(scope, query))
  const counts = await countMatches(database, groupLists.map((groups) => groups.at(-1)))
  return scopes.map(({ kind }, index) => ({ kind, isApproximate: false, count: counts[index], groups: groupLists[index] }))
}

async function planApproximateSections (database, scopes, { query, closestQuery, widestQuery }) {
  const exactExpression = matchClauses(query.clauses)
  const groupLists = scopes.map(({ kind, filterExpressions }) => getApproximateRankGroups(kind, { closestQuery, widestQuery })
    .map(({ table, expression }) => ({ table, expression: `(${matchAll([expression, ...filterExpressions])}) NOT (${exactExpression})` })))
  const counts = await countMatches(database, groupLists.flatMap((groups) => groups.slice(-2)))
  const sections = scopes.map(({ kind }, index) => ({
    kind,
    isApproximate: true,
    count: counts[2 * index + 1],
    hasClosestMatch: counts[2 * index] > 0,
    groups: groupLists[index]
  }))
  // "suana" means the sauna before it means Sanna.
  return [...sections.filter((section) => section.hasClosestMatch), ...sections.filter((section) => !section.hasClosestMatch)]
}

async function selectHits (database, sections, { limit, offset }) {
  const hits = []
  let sectionOffset = 0
  for (const { kind, isApproximate, count, groups } of sections) {
    const startIndex = Math.max(offset - sectionOffset, 0)
    const endIndex = Math.min(offset + limit - sectionOffset, count)
    sectionOffset += count
    if (startIndex >= endIndex) continue
    const ids = await selectRankedIds(database, count === 1 ? groups.slice(-1) : groups, { startIndex, endIndex })
    for (const id of ids) hits.push({ kind, id, isApproximate })
  }
  return hits
}

/**
 * Counts the results of `query` and returns one page of them in screen order.
 * @param {import('./parseQuery.js').Query} query
 * @param {{ kinds: ('person' | 'memory')[], filters: import('./filters.js').SearchFilters, limit: number, offset: number }} options
 * @returns {Promise<{ sections: Section[], hits: Hit[], correctedQuery: import('./parseQuery.js').Query | null }>}
 */
export async function runQuery (database, query, { kinds, filters, limit, offset }) {
  const scopes = (await resolveFilters(database, filters))
    .filter((scope) => kinds.includes(scope.kind) && query.clauses.length + scope.filterExpressions.length > 0)
  if (scopes.length === 0) return { sections: [], hits: [], correctedQuery: null }

  const exactSections = await planExactSections(database, scopes, query)
  const corrections = needsCorrection(query, exactSections) ? await correctQuery(database, query) : null
  const approximateSections = corrections ? await planApproximateSections(database, scopes, { query, ...corrections }) : []
  const sections = [...exactSections, ...approximateSections].filter((section) => section.count > 0)
  return {
    sections: sections.map(({ kind, isApproximate, count }) => ({ kind, isApproximate, count })),
    hits: await selectHits(database, sections.filter(({ kind }) => kind === (filters.kind ?? kind)), { limit, offset }),
    correctedQuery: corrections?.widestQuery ?? null
  }
}
