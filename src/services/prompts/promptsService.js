import pLimit from 'p-limit'
import { getLocalTimestamp } from '../../domain/dates/clockTime.js'
import { NAME_PLACEHOLDER, chooseForDate, choosePrompt } from '../../domain/digest/choosePrompt.js'
import { MAX_NAME_LENGTH } from '../../domain/limits.js'
import { getFirstName } from '../../domain/personRules.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { hasCreatedMemorySince } from '../../storage/memoryTimeline.js'

const RECENT_PERSON_COUNT = 10

/** Chooses one prompt a day on the device, so the server never learns which one, or whom it names. */
export function createPromptsService ({ api, socket, database, records, settings, reminders, people, relatives, userId }) {
  const enqueue = pLimit(1)

  async function downloadPrompts () {
    await writeDeviceState(database, 'prompts', await api.prompts.listPrompts())
    records.notifyChange(['prompt'])
  }

  /** After a failure the cached prompts stay, and the next connection tries again. */
  const requestDownload = () => Promise.allSettled([downloadPrompts()])

  /** Returns the user's close family or, without a tree, the people in their latest memories. */
  async function listCandidates () {
    const selfPersonId = await settings.getSetting('selfPersonId')
    const family = selfPersonId ? await relatives.listCloseFamily(selfPersonId) : []
    const currentFamily = family.filter(({ kinship }) => kinship.type !== 'formerPartner').map(({ person }) => person)
    return currentFamily.length > 0 ? currentFamily : people.listRecentPeople(RECENT_PERSON_COUNT)
  }

  /** Returns null if the prompt was withdrawn, or needs a `person` and there is none. */
  function formatPrompt (prompt, person) {
    if (!prompt) return null
    if (!prompt.text.includes(NAME_PLACEHOLDER)) return { text: prompt.text, personId: null }
    return person ? { text: prompt.text.split(NAME_PLACEHOLDER).join(getFirstName(person.name)).slice(0, MAX_NAME_LENGTH), personId: person.id } : null
  }

  async function getPromptForDate (date) {
    if (!(await reminders.getPreferences()).promptsOn) return null
    if (await hasCreatedMemorySince(database, userId, getLocalTimestamp(date, '00:00'))) return null
    const prompts = await readDeviceState(database, 'prompts') ?? []
    const mutedIds = await reminders.listMutedPersonIds()
    // The person is not stored with the choice, because the family may still be arriving in a first sync.
    const person = chooseForDate((await listCandidates()).filter(({ id }) => !mutedIds.includes(id)), date)
    const formatChoice = ({ promptId }) => formatPrompt(prompts.find(({ id }) => id === promptId), person)
    const lastChoice = await readDeviceState(database, 'promptChoice') ?? { usedIds: [] }
    const currentPrompt = lastChoice.date === date && formatChoice(lastChoice)
    if (currentPrompt) return currentPrompt

    const choice = choosePrompt({ prompts, usedIds: lastChoice.usedIds, date, hasPerson: person !== undefined })
    if (!choice) return null
    await writeDeviceState(database, 'promptChoice', { ...choice, date })
    return formatChoice(choice)
  }

  return {
    downloadPrompts,

    /** @returns {Promise<{ text: string, personId: string | null } | null>} null if prompts are off, or the user added a memory that day. */
    getPrompt: (date) => enqueue(() => getPromptForDate(date)),

    start: () => { socket.on('connect', requestDownload) },
    stop: () => { socket.off('connect', requestDownload) }
  }
}
