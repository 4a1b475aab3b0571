import accountRoutes from './account.js'
import authRoutes from './auth.js'
import billingRoutes from './billing.js'
import faceRoutes from './faces.js'
import healthRoutes from './health.js'
import mediaRoutes from './media.js'
import syncRoutes from './sync.js'

export const ROUTE_GROUPS = [
  accountRoutes,
  authRoutes,
  billingRoutes,
  faceRoutes,
  healthRoutes,
  mediaRoutes,
  syncRoutes
]
