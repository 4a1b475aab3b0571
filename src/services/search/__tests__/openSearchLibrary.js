import { importSearchCases } from '../../../../dev/eval/importSearchCases.js'
import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'

export const TODAY = '2027-03-12'

/** Returns a library with `contents`, and a function that returns the ids that a query finds, in screen order. */
export async function openSearchLibrary (contents, adapters) {
  const library = await openLocalLibrary(adapters)
  await importSearchCases(library, contents)
  const findIds = async (queryText, options) => (await library.search.search(queryText, { today: TODAY, ...options })).results.map((result) => result.id)
  return { library, findIds }
}
