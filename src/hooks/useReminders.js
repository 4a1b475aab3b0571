import { MEMORY_TOPICS } from './topics.js'
import { useLibraryQuery } from './useLibraryQuery.js'

/** The topics whose changes can alter a DigestItem. */
export const DIGEST_TOPICS = ['reminder', ...MEMORY_TOPICS]

export function useReminderPreferences () {
  return useLibraryQuery({ key: ['reminderPreferences'], topics: ['setting'], load: ({ reminders }) => reminders.getPreferences() })
}

export function useMutedPersonIds () {
  return useLibraryQuery({ key: ['mutedPersonIds'], topics: ['reminder'], load: ({ reminders }) => reminders.listMutedPersonIds() })
}
