// Entry for child_process.fork: runs a dev server on a temporary database until the parent disconnects.
// An optional argument is a JSON object of options for startDevServer.
import { startDevServer } from './startDevServer.js'

const options = JSON.parse(process.argv[2] ?? '{}')
const logLines = []
const { url, databaseUrl, mediaDirectory, getLatestCode, setLoginClaims, close } = await startDevServer({ ...options, onLog: (line) => logLines.push(line) })
const methods = { getLatestCode, setLoginClaims, getLog: () => logLines.join('') }

process.on('message', ({ methodName, argument }) => process.send({ value: methods[methodName](argument) }))
process.once('disconnect', close)
process.send({ url, databaseUrl, mediaDirectory })
