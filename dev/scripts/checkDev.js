// Checks that `npm run dev` comes up on a temporary database, and that Ctrl-C stops its servers.
import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createTemporaryDatabase } from '../../server/dev/databases.js'

const TIMEOUT_MS = 15 * 60_000
const READY_PATTERN = /Preview:\s+(?<previewUrl>\S+)\s+Server:\s+(?<serverUrl>\S+)\s/

const { databaseUrl, dropDatabase } = await createTemporaryDatabase()
// Detached, so that it leads a process group that can be signalled as a terminal would.
const child = spawn('npm', ['run', 'dev'], {
  env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
  detached: true
})
// `close` waits for every process that inherited the pipe, not only for npm.
const closePromise = once(child, 'close')
setTimeout(() => process.kill(-child.pid, 'SIGKILL'), TIMEOUT_MS).unref()

function waitForUrls () {
  return new Promise((resolve, reject) => {
    let output = ''
    child.stdout.on('data', (chunk) => {
      process.stdout.write(chunk)
      output += chunk
      const match = output.match(READY_PATTERN)
      if (match) resolve(match.groups)
    })
    closePromise.then(([exitCode, signal]) => reject(new Error(`npm run dev ended with ${exitCode ?? signal} before it was ready`)))
  })
}

try {
  const { previewUrl, serverUrl } = await waitForUrls()
  const urls = [previewUrl, `${serverUrl}/health`]
  const responses = await Promise.allSettled(urls.map((url) => fetch(url)))
  process.kill(-child.pid, 'SIGINT')
  const [, signal] = await closePromise
  assert.deepEqual(responses.map(({ value }) => value?.status), [200, 200], `${urls} must answer 200`)
  assert.notEqual(signal, 'SIGKILL', 'npm run dev did not stop on SIGINT')
  for (const url of urls) await assert.rejects(fetch(url), `${url} still answers after SIGINT`)
  console.log('npm run dev came up and stopped.')
} finally {
  await dropDatabase()
}
