import { loadConfig } from '../src/config.js'

const RELAXED_MAX_COUNT = 100_000

/** Returns a valid configuration for development and tests. `environment` must have DATABASE_URL. */
export function createDevConfig (environment, { relaxesRateLimits = true } = {}) {
  const config = loadConfig({
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Kinleaf <hello@kinleaf.example>',
    CODE_SECRET: 'a code secret for development and tests only',
    ...environment
  })
  if (!relaxesRateLimits) return config
  const rateLimitEntries = Object.entries(config.rateLimits).map(([name, limit]) => [name, { ...limit, maxCount: RELAXED_MAX_COUNT }])
  return { ...config, rateLimits: Object.fromEntries(rateLimitEntries) }
}
