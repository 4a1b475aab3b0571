import { normalizeQueryText } from '../../search/query/parseQuery.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'

const RECENT_SEARCHES_NAME = 'recentSearches'
const MAX_RECENT_SEARCH_COUNT = 8

/** What the Search screen offers before anything is typed. Recent searches stay in this device's encrypted database. */
export function createSearchSuggestions ({ database, records }) {
  const readRecentSearches = async (queryable) => await readDeviceState(queryable, RECENT_SEARCHES_NAME) ?? []

  async function updateRecentSearches (getUpdatedTexts) {
    await database.transaction(async (transaction) => {
      await writeDeviceState(transaction, RECENT_SEARCHES_NAME, getUpdatedTexts(await readRecentSearches(transaction)))
    })
    records.notifyChange([RECENT_SEARCHES_NAME])
  }

  return {
    /** @returns {Promise<string[]>} Latest first. */
    listRecentSearches: () => readRecentSearches(database),

    async addRecentSearch (queryText) {
      const text = normalizeQueryText(queryText)
      if (text === '') return
      await updateRecentSearches((texts) => [text, ...texts.filter((otherText) => otherText.toLowerCase() !== text.toLowerCase())].slice(0, MAX_RECENT_SEARCH_COUNT))
    },

    removeRecentSearch: (text) => updateRecentSearches((texts) => texts.filter((otherText) => otherText !== text)),

    /** @returns {Promise<string[]>} The tags of all people, most used first. */
    async listTags () {
      const rows = await database.all(
        `SELECT tag.value AS tag FROM record, json_each(record.fields, '$.tags') AS tag
         WHERE entity = 'personNote' AND is_visible = 1 GROUP BY lower(tag.value) ORDER BY count(*) DESC, lower(tag.value)`
      )
      return rows.map((row) => row.tag)
    }
  }
}
