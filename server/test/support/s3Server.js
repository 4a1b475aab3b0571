import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { CreateBucketCommand, ListObjectsV2Command, PutObjectCommand, S3Client } from '@aws-sdk/client-s3'
import { waitUntil } from './waitUntil.js'

const HOST = '127.0.0.1'
const BUCKET = 'kinleaf-media'
const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' }
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`])

export const isSeaweedInstalled = () => !spawnSync('weed', ['version']).error

async function findFreePorts (count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST))
  await Promise.all(servers.map((server) => once(server, 'listening')))
  const ports = servers.map((server) => server.address().port)
  await Promise.all(servers.map((server) => once(server.close(), 'close')))
  return ports
}

/** Starts SeaweedFS on the loopback interface. Returns the server's `environment` for it, `countObjects` and `close`. */
export async function startS3Server () {
  const directory = await mkdtemp(join(tmpdir(), 'kinleaf-s3-'))
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }]
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }))
  const ports = await findFreePorts(PORT_FLAGS.length)
  const child = spawn('weed', [
    'server', '-s3', '-s3.config=s3.json', `-dir=${directory}`, `-ip=${HOST}`, `-ip.bind=${HOST}`, `-s3.ip.bind=${HOST}`,
    '-master.telemetry=false', '-s3.port.iceberg=0', '-master.volumeSizeLimitMB=256', '-volume.max=32', '-volume.minFreeSpace=0',
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`)
  ], { cwd: directory, stdio: 'ignore' })
  const exitPromise = once(child, 'exit')
  const endpoint = `http://${HOST}:${ports[0]}`
  const client = new S3Client({ endpoint, region: 'us-east-1', credentials: CREDENTIALS, forcePathStyle: true })
  const trySend = (command) => client.send(command).then(() => true, (error) => error.name.startsWith('BucketAlready'))

  async function close () {
    child.kill('SIGKILL')
    await exitPromise
    await rm(directory, { recursive: true, force: true })
  }

  try {
    await waitUntil(() => trySend(new CreateBucketCommand({ Bucket: BUCKET })))
    await waitUntil(() => trySend(new PutObjectCommand({ Bucket: BUCKET, Key: 'probe', Body: Buffer.alloc(10_000) })))
  } catch (error) {
    await close()
    throw error
  }
  return {
    environment: { S3_BUCKET: BUCKET, S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId, S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey },
    countObjects: async () => (await client.send(new ListObjectsV2Command({ Bucket: BUCKET }))).Contents.length,
    close
  }
}
