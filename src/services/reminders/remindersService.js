import { CLOCK_TIME_PATTERN } from '../../domain/dates/clockTime.js'
import { selectMutedPersonIds } from '../../storage/reminders.js'

const DEFAULT_REMINDER_TIME = '08:00'

/** The user's own choices about reminders. They stay in the vault, even for a shared person or memory. */
export function createRemindersService ({ database, records, settings, deriveId }) {
  const getReminder = async (sourceId) => (await records.list('reminder', { parentIds: [sourceId] }))[0]

  async function createEdit (sourceType, sourceId, fields) {
    return { entity: 'reminder', id: await deriveId('reminder', sourceId), fields: { sourceType, sourceId, ...fields } }
  }

  return {
    /** Change one with `settings.setSetting`, under the same name. */
    async getPreferences () {
      const reminderTime = await settings.getSetting('reminderTime', DEFAULT_REMINDER_TIME)
      return {
        reminderTime: CLOCK_TIME_PATTERN.test(reminderTime) ? reminderTime : DEFAULT_REMINDER_TIME,
        promptsOn: await settings.getSetting('promptsOn', true),
        showsNamesInNotifications: await settings.getSetting('showsNamesInNotifications', false)
      }
    },

    /** @returns {Promise<{ date: string, time: string } | null>} */
    getMemorySchedule: async (memoryId) => (await getReminder(memoryId))?.schedule ?? null,

    /** Returns the edit that sets a memory's reminder, or clears it if `schedule` is null. */
    createScheduleEdit: (memoryId, schedule) => createEdit('memory', memoryId, { schedule }),

    listMutedPersonIds: () => selectMutedPersonIds(database),
    setPersonMuted: async (personId, isMuted) => records.commit([await createEdit('person', personId, { isMuted })])
  }
}
