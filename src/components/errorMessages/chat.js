import { formatCount } from '../formatCount.js'

export const CHAT_MESSAGES = {
  needs_connection: 'Needs connection. Try again when you’re back online.',
  chat_read_only: 'This conversation has ended, so it takes no new messages.',
  collection_exists: 'You can’t start a new chat with this person. If you already have one, it’s in your list.',
  too_few_faces: ({ missingPersonCount }) => `Add a photo of ${formatCount(missingPersonCount, 'more person', 'more people')} to play.`
}
