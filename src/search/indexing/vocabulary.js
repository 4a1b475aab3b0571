import { doubleMetaphone } from 'double-metaphone'
import { ID_LIST_SQL } from '../../storage/recordRows.js'

// `search_term` lists the indexed terms for typo correction, because a scan of FTS5's own vocabulary reads every posting.

const MASK_BIT_COUNT = 31

/** Returns one bit for each distinct letter. One edit adds at most one bit and removes at most one. */
export function getLetterMask (term) {
  let mask = 0
  for (let index = 0; index < term.length; index++) mask |= 1 << (term.charCodeAt(index) % MASK_BIT_COUNT)
  return mask
}

/** Returns the Double Metaphone codes of a Latin term, and none for another. */
export function getSoundCodes (term) {
  return /^[a-z]{3,}$/.test(term) ? doubleMetaphone(term).filter(Boolean) : []
}

/**
 * Counts the terms of `addedDocuments` in and those of `removedDocuments` out.
 * @returns {Promise<number>} How many terms no document has any more.
 */
export async function updateVocabulary (transaction, { addedDocuments, removedDocuments }) {
  const countChanges = new Map()
  for (const [documents, countChange] of [[addedDocuments, 1], [removedDocuments, -1]]) {
    for (const document of documents) {
      for (const term of document.terms) countChanges.set(term, (countChanges.get(term) ?? 0) + countChange)
    }
  }
  const nameTerms = new Set(addedDocuments.flatMap((document) => document.nameTerms))
  const changes = [...countChanges].filter(([term, countChange]) => countChange !== 0 || nameTerms.has(term))
  const rows = changes.map(([term, countChange]) => [term, term.length, getLetterMask(term), nameTerms.has(term) ? getSoundCodes(term)[0] : null, countChange])
  await transaction.run(
    `INSERT INTO search_term (term, term_length, letter_mask, sound, document_count)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET document_count = document_count + excluded.document_count, sound = coalesce(excluded.sound, sound)`,
    [JSON.stringify(rows)]
  )
  const decrementedTerms = changes.filter(([, countChange]) => countChange < 0).map(([term]) => term)
  const deletedRows = await transaction.all(
    `DELETE FROM search_term WHERE term IN ${ID_LIST_SQL} AND document_count = 0 RETURNING 1`,
    [JSON.stringify(decrementedTerms)]
  )
  return deletedRows.length
}
