import { createAccountRoutes } from './account.js'
import { createAuthRoutes } from './auth.js'
import { createBillingRoutes } from './billing.js'
import { createFaceRoutes } from './faces.js'
import { createCollectionRoutes } from './collections.js'
import { createMediaRoutes } from './media.js'
import { createPromptRoutes } from './prompts.js'
import { createSyncRoutes } from './sync.js'

/** @type {((server: { state: object, realtime: object }) => import('../transport.js').Route[])[]} */
export const ROUTE_GROUPS = [
  createAccountRoutes,
  createAuthRoutes,
  createBillingRoutes,
  createFaceRoutes,
  createCollectionRoutes,
  createMediaRoutes,
  createPromptRoutes,
  createSyncRoutes
]
