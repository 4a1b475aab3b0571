import accountRoutes from './account.js'
import accountSecurityRoutes from './accountSecurity.js'
import authRoutes from './auth.js'
import billingRoutes from './billing.js'
import chartRoutes from './charts.js'
import collectionRoutes from './collections.js'
import faceRoutes from './faces.js'
import healthRoutes from './health.js'
import mediaRoutes from './media.js'
import membershipRoutes from './memberships.js'
import promptRoutes from './prompts.js'
import socialLoginRoutes from './socialLogin.js'
import syncRoutes from './sync.js'
import threadRoutes from './threads.js'

export const ROUTE_GROUPS = [
  accountRoutes,
  accountSecurityRoutes,
  authRoutes,
  billingRoutes,
  chartRoutes,
  collectionRoutes,
  faceRoutes,
  healthRoutes,
  mediaRoutes,
  membershipRoutes,
  promptRoutes,
  socialLoginRoutes,
  syncRoutes,
  threadRoutes
]
