const REQUIRED_VARIABLE_NAMES = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'CODE_SECRET']
const MIN_SECRET_LENGTH = 32
const HOUR_SECONDS = 3600

const RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 6, windowSeconds: HOUR_SECONDS },
  codeRequestsPerIp: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  codeChecksPerIp: { maxCount: 100, windowSeconds: HOUR_SECONDS }
}

function readInteger (environment, name, defaultValue) {
  const text = environment[name]
  if (!text) return defaultValue
  if (!/^\d+$/.test(text)) throw new Error(`environment variable ${name} must be a non-negative integer, not "${text}"`)
  return Number(text)
}

/** Returns the settings listed in docs/deployment.md. Throws an error that names each missing variable. */
export function loadConfig (environment) {
  const missingNames = REQUIRED_VARIABLE_NAMES.filter((name) => !environment[name])
  if (missingNames.length > 0) throw new Error(`missing environment variables: ${missingNames.join(', ')}`)
  if (environment.CODE_SECRET.length < MIN_SECRET_LENGTH) {
    throw new Error(`environment variable CODE_SECRET must have at least ${MIN_SECRET_LENGTH} characters`)
  }
  return {
    host: environment.HOST || '127.0.0.1',
    port: readInteger(environment, 'PORT', 3000),
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: readInteger(environment, 'DATABASE_POOL_SIZE', 10),
    mediaDirectory: environment.MEDIA_DIRECTORY || 'data/media',
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    codeSecret: environment.CODE_SECRET,
    trustedProxies: environment.TRUSTED_PROXIES || false,
    logLevel: environment.LOG_LEVEL || 'info',
    rateLimits: RATE_LIMITS
  }
}
