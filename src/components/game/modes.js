import { ROUND_COUNT, TIME_LIMIT_MS } from '../../domain/game/rules.js'

export const MODE_STYLES = {
  match: { icon: 'happy', tone: 'primary', description: `One face, four names. How many of ${ROUND_COUNT} can you get?` },
  reconstruct: { icon: 'extension-puzzle', tone: 'secondary', description: `Put a face back together from nine tiles in ${TIME_LIMIT_MS / 1000} seconds.` }
}
