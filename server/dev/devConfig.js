import { loadConfig } from '../src/config.js'

const RELAXED_MAX_COUNT = 100_000
const PREVIEW_RETURN_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+\/login-return\.html$/

/** Returns a valid configuration for development and tests. `environment` must have DATABASE_URL. */
export function createDevConfig (environment, { relaxesRateLimits = true } = {}) {
  const config = loadConfig({
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Kinleaf <hello@kinleaf.example>',
    CODE_SECRET: 'a code secret for development and tests only',
    PUBLIC_URL: 'http://127.0.0.1',
    ...environment
  })
  config.returnUrlPattern = new RegExp(`${config.returnUrlPattern.source}|${PREVIEW_RETURN_URL_PATTERN.source}`)
  if (!relaxesRateLimits) return config
  const rateLimitEntries = Object.entries(config.rateLimits).map(([name, limit]) => [name, { ...limit, maxCount: RELAXED_MAX_COUNT }])
  return { ...config, rateLimits: Object.fromEntries(rateLimitEntries) }
}
