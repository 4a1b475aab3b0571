// Entry for child_process.fork: runs a dev server on a temporary database until the parent disconnects.
import { startDevServer } from './startDevServer.js'

const logLines = []
const { url, databaseUrl, mediaDirectory, getLatestCode, close } = await startDevServer({ onLog: (line) => logLines.push(line) })
const methods = { getLatestCode, getLog: () => logLines.join('') }

process.on('message', ({ methodName, argument }) => process.send({ value: methods[methodName](argument) }))
process.once('disconnect', close)
process.send({ url, databaseUrl, mediaDirectory })
