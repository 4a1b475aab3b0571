const REQUIRED_VARIABLE_NAMES = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'CODE_SECRET']
const MIN_SECRET_LENGTH = 32
const HOUR_SECONDS = 3600

const RATE_LIMITS = {
  collectionsPerUser: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  invitationsPerUser: { maxCount: 200, windowSeconds: 24 * HOUR_SECONDS },
  codeRequestsPerEmail: { maxCount: 6, windowSeconds: HOUR_SECONDS },
  codeRequestsPerIp: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  messagesPerUser: { maxCount: 120, windowSeconds: 60 },
  gameEventsPerUser: { maxCount: 300, windowSeconds: 60 },
  imagesPerUser: { maxCount: 2000, windowSeconds: HOUR_SECONDS },
  codeChecksPerIp: { maxCount: 100, windowSeconds: HOUR_SECONDS }
}

function readInteger (environment, name, defaultValue) {
  const text = environment[name]
  if (!text) return defaultValue
  if (!/^\d+$/.test(text)) throw new Error(`environment variable ${name} must be a non-negative integer, not "${text}"`)
  return Number(text)
}

function assertVariablesSet (environment, names) {
  const missingNames = names.filter((name) => !environment[name])
  if (missingNames.length > 0) throw new Error(`missing environment variables: ${missingNames.join(', ')}`)
}

/** Reads variables that are set together, under the keys of `namesByKey`. Returns undefined if none is set. */
function readGroup (environment, namesByKey) {
  const names = Object.values(namesByKey)
  if (!names.some((name) => environment[name])) return
  assertVariablesSet(environment, names)
  return Object.fromEntries(Object.entries(namesByKey).map(([key, name]) => [key, environment[name]]))
}

function readS3Config (environment) {
  const credentials = readGroup(environment, { accessKeyId: 'S3_ACCESS_KEY_ID', secretAccessKey: 'S3_SECRET_ACCESS_KEY' })
  if (credentials || environment.S3_ENDPOINT) assertVariablesSet(environment, ['S3_BUCKET'])
  if (!environment.S3_BUCKET) return
  return { bucket: environment.S3_BUCKET, endpoint: environment.S3_ENDPOINT || undefined, region: environment.S3_REGION || 'us-east-1', credentials }
}

function readAppStoreConfig (environment) {
  const group = readGroup(environment, {
    bundleId: 'APP_STORE_BUNDLE_ID',
    appId: 'APP_STORE_APP_ID',
    environment: 'APP_STORE_ENVIRONMENT',
    issuerId: 'APP_STORE_ISSUER_ID',
    keyId: 'APP_STORE_KEY_ID',
    keyPath: 'APP_STORE_KEY_PATH',
    rootCertificatePath: 'APP_STORE_ROOT_CERTIFICATE_PATH'
  })
  if (!group) return
  // Apple's library checks no signature in its other environments.
  if (!['Production', 'Sandbox'].includes(group.environment)) {
    throw new Error(`environment variable APP_STORE_ENVIRONMENT must be Production or Sandbox, not "${group.environment}"`)
  }
  return { ...group, appId: readInteger(environment, 'APP_STORE_APP_ID') }
}

const readGooglePlayConfig = (environment) => readGroup(environment, {
  packageName: 'GOOGLE_PLAY_PACKAGE_NAME',
  keyPath: 'GOOGLE_PLAY_KEY_PATH',
  pushAudience: 'GOOGLE_PLAY_PUSH_AUDIENCE',
  pushEmail: 'GOOGLE_PLAY_PUSH_EMAIL'
})

function readLoginConfig (environment) {
  const googleLogin = readGroup(environment, { clientId: 'GOOGLE_LOGIN_CLIENT_ID', clientSecret: 'GOOGLE_LOGIN_CLIENT_SECRET' })
  const appleLogin = readGroup(environment, { clientId: 'APPLE_LOGIN_CLIENT_ID', teamId: 'APPLE_LOGIN_TEAM_ID', keyId: 'APPLE_LOGIN_KEY_ID', keyPath: 'APPLE_LOGIN_KEY_PATH' })
  if (googleLogin || appleLogin) assertVariablesSet(environment, ['PUBLIC_URL'])
  return { googleLogin, appleLogin, publicUrl: environment.PUBLIC_URL?.replace(/\/$/, ''), returnUrlPattern: /^kinleaf:\/\/welcome$/ }
}

/** Returns the settings listed in docs/deployment.md. Throws an error that names each missing variable. */
export function loadConfig (environment) {
  assertVariablesSet(environment, REQUIRED_VARIABLE_NAMES)
  if (environment.CODE_SECRET.length < MIN_SECRET_LENGTH) {
    throw new Error(`environment variable CODE_SECRET must have at least ${MIN_SECRET_LENGTH} characters`)
  }
  return {
    host: environment.HOST || '127.0.0.1',
    port: readInteger(environment, 'PORT', 3000),
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: readInteger(environment, 'DATABASE_POOL_SIZE', 10),
    mediaDirectory: environment.MEDIA_DIRECTORY || 'data/media',
    imageWorkerCount: readInteger(environment, 'IMAGE_WORKER_COUNT', 1),
    imageQueueSize: readInteger(environment, 'IMAGE_QUEUE_SIZE', 8),
    s3: readS3Config(environment),
    appStore: readAppStoreConfig(environment),
    googlePlay: readGooglePlayConfig(environment),
    ...readLoginConfig(environment),
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    codeSecret: environment.CODE_SECRET,
    trustedProxies: environment.TRUSTED_PROXIES || false,
    logLevel: environment.LOG_LEVEL || 'info',
    rateLimits: RATE_LIMITS
  }
}
