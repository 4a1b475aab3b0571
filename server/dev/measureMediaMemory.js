// Prints how far the server's resident memory grows during a 500 MB upload and download, for each store. Linux only.
import { fork } from 'node:child_process'
import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import { createOp } from '../test/support/ops.js'
import { isSeaweedInstalled, startS3Server } from '../test/support/s3Server.js'
import { startUpload } from '../test/support/uploads.js'

const CHUNK = randomBytes(1e6)
const CHUNK_COUNT = 500

async function measureStore (storeName, environment = {}) {
  const child = fork(new URL('childProcess.js', import.meta.url), [JSON.stringify({ environment })])
  const [{ url }] = await once(child, 'message')
  const readMegabytes = (name) => readFileSync(`/proc/${child.pid}/status`, 'utf8').match(new RegExp(`${name}:\\s+(\\d+)`))[1] * 1024 / 1e6
  const postJson = (path, body, headers) => fetch(url + path, { method: 'POST', body: JSON.stringify(body), headers: { 'content-type': 'application/json', ...headers } })

  async function measureGrowth (transferFile) {
    // Resets the peak to the current size.
    writeFileSync(`/proc/${child.pid}/clear_refs`, '5')
    const initialMegabytes = readMegabytes('VmRSS')
    await transferFile()
    return Math.round(readMegabytes('VmHWM') - initialMegabytes)
  }

  const email = 'memory@example.org'
  await postJson('/auth/email/code', { email })
  child.send({ methodName: 'getLatestCode', argument: email })
  const [{ value: code }] = await once(child, 'message')
  const { token } = await (await postJson('/auth/email/verify', { email, code, deviceName: 'Measurement' })).json()
  const headers = { authorization: `Bearer ${token}` }
  const fileId = randomUUID()
  const byteCount = CHUNK.length * CHUNK_COUNT
  await postJson('/sync', { ops: [createOp({ entity: 'media', references: { kind: 'video', fileIds: [fileId] } })] }, headers)

  const uploadGrowthMegabytes = await measureGrowth(async () => {
    const { stream, finish } = startUpload(url, token, { fileId, byteCount })
    for (let index = 0; index < CHUNK_COUNT; index++) await new Promise((resolve) => stream.write(CHUNK, resolve))
    const { statusCode } = await finish()
    if (statusCode !== 200) throw new Error(`the upload answered ${statusCode}`)
  })
  const downloadGrowthMegabytes = await measureGrowth(async () => {
    let receivedByteCount = 0
    for await (const chunk of (await fetch(`${url}/media/${fileId}`, { headers })).body) receivedByteCount += chunk.length
    if (receivedByteCount !== byteCount) throw new Error(`the download had ${receivedByteCount} of ${byteCount} bytes`)
  })
  console.log(JSON.stringify({ storeName, uploadGrowthMegabytes, downloadGrowthMegabytes }))
  child.disconnect()
}

await measureStore('directory')
if (isSeaweedInstalled()) {
  const s3Server = await startS3Server()
  await measureStore('S3', s3Server.environment).finally(s3Server.close)
} else {
  console.log('S3 store: not run, because weed (SeaweedFS) is not on PATH')
}
