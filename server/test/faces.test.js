import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import sharp from 'sharp'
import { MAX_IMAGE_BYTE_COUNT } from '../src/limits.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const getDatabaseUrl = setUpDatabase()
const photoBytes = await readFile(new URL(import.meta.resolve('@vladmandic/face-api/demo/sample1.jpg')))

const createBlankImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } }).png().toBuffer()

async function buildDetectingApp (context, options) {
  const testApp = await buildTestApp(context, getDatabaseUrl(), options)
  const { token, user } = await testApp.signIn()
  const postImage = (body, headers) =>
    testApp.fastify.inject({ method: 'POST', url: '/faces/detect', body, headers: { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg', ...headers } })
  return { ...testApp, user, postImage }
}

function assertRefusal (response, statusCode, code) {
  assert.deepEqual([response.statusCode, response.json().code], [statusCode, code])
}

test('detection', async (context) => {
  const { postImage, getLog } = await buildDetectingApp(context)
  const faces = (await postImage(photoBytes)).json()

  await context.test('returns a unit embedding and its model version for each face', () => {
    assert.equal(faces.length, 3)
    for (const { embedding, modelVersion } of faces) {
      assert.ok(Math.abs(Math.hypot(...embedding) - 1) < 0.001)
      assert.equal(modelVersion, 'dlib-resnet-1')
    }
  })

  await context.test('gives boxes as fractions of the upright image', async () => {
    const sidewaysBytes = await sharp(photoBytes).rotate(270).withMetadata({ orientation: 6 }).toBuffer()
    const sidewaysFaces = (await postImage(sidewaysBytes)).json()
    faces.forEach(({ box }, index) => assert.ok(Math.hypot(box.x - sidewaysFaces[index].box.x, box.y - sidewaysFaces[index].box.y) < 0.03))
  })

  await context.test('returns no face for a blank image', async () => {
    assert.deepEqual((await postImage(await createBlankImage(1, 1))).json(), [])
  })

  await context.test('logs neither the image nor an embedding', () => {
    assert.doesNotMatch(getLog(), /JFIF|embedding|"Buffer"/)
  })
})

test('bad input', async (context) => {
  const { postImage } = await buildDetectingApp(context)
  const cases = [
    ['text', Buffer.from('not an image'), 422, 'image_unreadable'],
    ['an empty body', Buffer.alloc(0), 422, 'image_unreadable'],
    ['a truncated JPEG', photoBytes.subarray(0, photoBytes.length / 2), 422, 'image_unreadable'],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422, 'image_unreadable'],
    ['too many bytes', Buffer.alloc(MAX_IMAGE_BYTE_COUNT + 1), 413, 'request_too_large'],
    ['too many pixels', await createBlankImage(7100, 7100), 413, 'image_too_large']
  ]
  for (const [name, body, statusCode, code] of cases) {
    await context.test(`refuses ${name}`, async () => assertRefusal(await postImage(body), statusCode, code))
  }
  await context.test('refuses another content type', async () => {
    assertRefusal(await postImage('{}', { 'content-type': 'application/json' }), 415, 'image_unreadable')
  })
  await context.test('refuses a request without a session', async () => {
    assertRefusal(await postImage(photoBytes, { authorization: '' }), 401, 'unauthorized')
  })
})

test('answers 503 with Retry-After when the queue is full', async (context) => {
  const { postImage } = await buildDetectingApp(context, { environment: { IMAGE_WORKER_COUNT: '1', IMAGE_QUEUE_SIZE: '0' } })
  const responses = await Promise.all([postImage(Buffer.from('first')), postImage(Buffer.from('second'))])
  const busyResponses = responses.filter((response) => response.statusCode === 503)
  assert.deepEqual(busyResponses.map((response) => response.headers['retry-after']), ['5'])
})

test('refuses a user who is past the hourly limit', async (context) => {
  const { postImage, pool, user } = await buildDetectingApp(context, { relaxesRateLimits: false })
  await pool.query("INSERT INTO rate_limit (name, key, request_count, expires_at) VALUES ('imagesPerUser', $1, 2000, now() + interval '1 hour')", [user.id])
  assertRefusal(await postImage(photoBytes), 429, 'rate_limited')
})
