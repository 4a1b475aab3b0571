// `npm run dev`: starts the server with the demo, then the browser preview.
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { DEMO_LOGINS, DEMO_PASSPHRASE } from '../demo/seedDemo.js'
import { startMetro } from './startMetro.js'

const DEFAULT_API_PORT = 3000
const DEFAULT_PREVIEW_PORT = 8081

function exitWithMessage (...lines) {
  console.error(lines.join('\n'))
  process.exit(1)
}

if (!existsSync(new URL('../../server/node_modules', import.meta.url))) {
  exitWithMessage("The server's packages are not installed.", 'Run `npm ci --prefix server`, then `npm run dev` again.')
}
// Imported after the check above, because they load the server's packages.
const { getDatabaseUrl, prepareDatabase } = await import('../../server/dev/databases.js')
const { startDevServer } = await import('../../server/dev/startDevServer.js')
const { seedDemoOnce } = await import('./seedDemoOnce.js')

const databaseUrl = getDatabaseUrl()
await prepareDatabase(databaseUrl).catch((error) => exitWithMessage(
  `Could not prepare the PostgreSQL database: ${error.message || error.code}.`,
  'Start PostgreSQL, and set DATABASE_URL (or PGHOST, PGPORT, PGUSER and PGPASSWORD) to a login that may create databases.'
))

let printsCodes = false
const server = await startDevServer({
  databaseUrl,
  mediaDirectory: process.env.MEDIA_DIRECTORY || fileURLToPath(new URL('../../server/data/media', import.meta.url)),
  host: process.env.HOST || undefined,
  port: Number(process.env.PORT || DEFAULT_API_PORT),
  logLevel: process.env.LOG_LEVEL || 'warn',
  onLog: (line) => process.stdout.write(line),
  onCode: ({ email, code }) => printsCodes && console.log(`Sign-in code for ${email}: ${code}`)
}).catch((error) => {
  if (error.code !== 'EADDRINUSE') throw error
  exitWithMessage(`Port ${error.port} is in use.`, 'Stop the program that uses it, or set PORT.')
})

let metro
let isStopping = false

async function stopServices (exitCode) {
  if (isStopping) return
  isStopping = true
  await Promise.all([metro?.stop(), server.close()])
  process.exit(exitCode)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServices(0))

try {
  await seedDemoOnce(server)
  printsCodes = true
  metro = await startMetro({ apiUrl: server.url, preferredPort: DEFAULT_PREVIEW_PORT })
  console.log('Building the preview. The first build takes a few minutes.')
  await metro.warmBundle()
  console.log(`
Kinleaf is ready. Ctrl-C stops it.

  Preview:     ${metro.url}
  Server:      ${server.url}
  Demo logins: ${DEMO_LOGINS.map(({ email, displayName }) => `${email} (${displayName})`).join('\n               ')}
  Passphrase:  ${DEMO_PASSPHRASE}

Sign-in codes are printed here.`)
  await stopServices(await metro.exitCodePromise)
} catch (error) {
  if (!isStopping) console.error(error)
  await stopServices(1)
}
