import { EARLY_YEARS } from './memories/earlyYears.js'
import { LATER_YEARS } from './memories/laterYears.js'
import { DEMO_PEOPLE } from './people.js'

/**
 * Writes the demo's people and memories into `library`.
 * @returns {Promise<{ personIdsByKey: Record<string, string>, memoryIdsByTitle: Record<string, string> }>}
 */
export async function seedFamily (library) {
  const personIdsByKey = {}
  for (const [key, values] of Object.entries(DEMO_PEOPLE)) personIdsByKey[key] = await library.people.savePerson(values)

  const memoryIdsByTitle = {}
  for (const [date, type, title, personKeys, body] of [...EARLY_YEARS, ...LATER_YEARS]) {
    const personIds = personKeys.split(' ').map((key) => personIdsByKey[key])
    memoryIdsByTitle[title] = await library.memories.saveMemory({ date, type, title, body, personIds })
  }
  return { personIdsByKey, memoryIdsByTitle }
}
