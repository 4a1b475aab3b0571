import { searchProjection } from '../../search/indexing/searchProjection.js'
import { memoryPeopleProjection } from '../../storage/memoryPeople.js'
import { createMemoriesService } from '../memories/memoriesService.js'
import { createOtherVersionsService } from '../otherVersions/otherVersionsService.js'
import { createPeopleService } from '../people/peopleService.js'
import { createSearchService } from '../search/searchService.js'
import { createSettingsService } from '../settings/settingsService.js'

/** Run in order, in the transaction of each record change. */
export const PROJECTIONS = [
  memoryPeopleProjection,
  searchProjection
]

/** Each factory receives the library, with the services above it. A service with background work has `start()` and `stop()`. */
export const SERVICE_FACTORIES = {
  settings: createSettingsService,
  people: createPeopleService,
  memories: createMemoriesService,
  search: createSearchService,
  otherVersions: createOtherVersionsService
}
