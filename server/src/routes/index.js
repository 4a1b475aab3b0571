import accountRoutes from './account.js'
import authRoutes from './auth.js'
import healthRoutes from './health.js'
import syncRoutes from './sync.js'

export const ROUTE_GROUPS = [
  accountRoutes,
  authRoutes,
  healthRoutes,
  syncRoutes
]
