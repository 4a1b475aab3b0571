import { searchProjection } from '../../search/indexing/searchProjection.js'
import { anniversaryProjection } from '../../storage/anniversaries.js'
import { faceQueueProjection } from '../../storage/faceQueue.js'
import { localFilesProjection } from '../../storage/localFiles.js'
import { memoryPeopleProjection } from '../../storage/memoryPeople.js'
import { createDigestService } from '../digest/digestService.js'
import { createChatsService } from '../chat/chatsService.js'
import { createMessagesService } from '../chat/messagesService.js'
import { createGameService } from '../game/gameService.js'
import { createBooksService } from '../books/booksService.js'
import { createFaceQueueService } from '../faces/faceQueueService.js'
import { createExportService } from '../export/exportService.js'
import { createFacesService } from '../faces/facesService.js'
import { shareIntentProjection } from '../../storage/shareIntentProjection.js'
import { createImageConsentService } from '../imageConsent/imageConsentService.js'
import { createImportsService } from '../imports/importsService.js'
import { createKinshipService } from '../kinship/kinshipService.js'
import { createRelativesService } from '../kinship/relativesService.js'
import { createFileStore } from '../media/fileStore.js'
import { createMediaService } from '../media/mediaService.js'
import { createUploadService } from '../media/uploadService.js'
import { createMemoriesService } from '../memories/memoriesService.js'
import { createOtherVersionsService } from '../otherVersions/otherVersionsService.js'
import { createPeopleService } from '../people/peopleService.js'
import { createPhotoImportService } from '../photoImport/photoImportService.js'
import { createPlansService } from '../plans/plansService.js'
import { createPromptsService } from '../prompts/promptsService.js'
import { createNotificationScheduler } from '../reminders/notificationScheduler.js'
import { createRemindersService } from '../reminders/remindersService.js'
import { createSearchService } from '../search/searchService.js'
import { createAccessService } from '../sharing/accessService.js'
import { createCollectionsService } from '../sharing/collectionsService.js'
import { createMembersService } from '../sharing/membersService.js'
import { createThreadsService } from '../sharing/threadsService.js'
import { createTimelinesService } from '../timelines/timelinesService.js'
import { createTreesService } from '../trees/treesService.js'

/** Run in order, in the transaction of each record change. */
export const PROJECTIONS = [
  memoryPeopleProjection,
  anniversaryProjection,
  localFilesProjection,
  faceQueueProjection,
  shareIntentProjection,
  searchProjection
]

/** Each factory receives the library, with the services above it. A service with background work has `start()` and `stop()`. */
export const SERVICE_FACTORIES = {
  access: createAccessService,
  plans: createPlansService,
  imageConsent: createImageConsentService,
  fileStore: createFileStore,
  uploads: createUploadService,
  media: createMediaService,
  kinship: createKinshipService,
  reminders: createRemindersService,
  people: createPeopleService,
  memories: createMemoriesService,
  faces: createFacesService,
  faceQueue: createFaceQueueService,
  photoImport: createPhotoImportService,
  trees: createTreesService,
  search: createSearchService,
  relatives: createRelativesService,
  timelines: createTimelinesService,
  digest: createDigestService,
  prompts: createPromptsService,
  notificationScheduler: createNotificationScheduler,
  collections: createCollectionsService,
  members: createMembersService,
  threads: createThreadsService,
  chats: createChatsService,
  messages: createMessagesService,
  game: createGameService,
  books: createBooksService,
  imports: createImportsService,
  export: createExportService,
  otherVersions: createOtherVersionsService
}
