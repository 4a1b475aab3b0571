import { anniversaries } from './anniversaries.js'
import { faceQueue } from './faceQueue.js'
import { localFiles } from './localFiles.js'
import { messageIndex } from './messageIndex.js'
import { records } from './records.js'
import { relationIndexes } from './relationIndexes.js'
import { search } from './search.js'
import { shareIntents } from './shareIntents.js'

/** Applied in order, each once. A released migration never changes: append another. */
export const MIGRATIONS = [
  records,
  search,
  localFiles,
  faceQueue,
  relationIndexes,
  shareIntents,
  anniversaries,
  messageIndex
]
