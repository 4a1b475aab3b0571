import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { parseLabel } from '../src/charts/parseLabel.js'
import { CHART_LAYOUTS, formatLink, generateChart } from './support/charts.js'
import { buildTestApp, setUpDatabase } from './support/testApp.js'

const MIN_ACCURACY = 0.9

const getDatabaseUrl = setUpDatabase()
// Drawn first, because the first image task blocks SVG decoding in the whole process.
const charts = await Promise.all(Object.entries(CHART_LAYOUTS).map(async ([title, layout]) => ({ title, ...await generateChart(layout) })))
const unboxedChart = await generateChart({ cells: CHART_LAYOUTS['three generations'].cells, families: [], style: { hasBoxes: false } })
const blankPageBytes = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'white' } }).jpeg().toBuffer()

/** Both a missing and an invented item count as wrong. */
function getAccuracy (actualItems, expectedItems) {
  return expectedItems.filter((item) => actualItems.includes(item)).length / Math.max(actualItems.length, expectedItems.length)
}

test('chart reading', async (context) => {
  const { fastify, signIn } = await buildTestApp(context, getDatabaseUrl())
  const { token } = await signIn()
  const postImage = (body, headers = { authorization: `Bearer ${token}` }) =>
    fastify.inject({ method: 'POST', url: '/charts/read', body, headers: { 'content-type': 'image/jpeg', ...headers } })
  const formatPerson = ({ name, birthYear }) => `${name} ${birthYear}`

  for (const chart of charts) {
    await context.test(`reads 90% of the names and links of ${chart.title}`, async (subtest) => {
      const { people, relations } = (await postImage(chart.jpegBytes)).json()
      const links = relations.map(({ kind, fromIndex, toIndex }) => formatLink(kind, people[fromIndex].name, people[toIndex].name))
      const nameAccuracy = getAccuracy(people.map(formatPerson), chart.people.map(formatPerson))
      const linkAccuracy = getAccuracy(links, chart.links)
      subtest.diagnostic(`${chart.people.length} names: ${nameAccuracy}; ${chart.links.length} links: ${linkAccuracy}`)
      assert.ok(nameAccuracy >= MIN_ACCURACY, `read ${people.map(formatPerson)}`)
      assert.ok(linkAccuracy >= MIN_ACCURACY, `read ${links.join('; ')}`)
    })
  }

  await context.test('offers the names of a chart without boxes or lines', async () => {
    const { people, relations } = (await postImage(unboxedChart.jpegBytes)).json()
    assert.deepEqual(people.map(formatPerson).sort(), unboxedChart.people.map(formatPerson).sort())
    assert.deepEqual(relations, [])
  })

  await context.test('finds nobody on a blank page', async () => {
    assert.deepEqual((await postImage(blankPageBytes)).json().people, [])
  })

  await context.test('refuses bytes that are not an image', async () => {
    assert.equal((await postImage(Buffer.from('not an image'))).json().code, 'image_unreadable')
  })

  await context.test('requires a session', async () => {
    assert.equal((await postImage(blankPageBytes, {})).statusCode, 401)
  })
})

test('parseLabel joins a wrapped name and reads both years', () => {
  assert.deepEqual(parseLabel('Anne-Marie\nO’Neil\n(1901–1987)'), { name: 'Anne-Marie O’Neil', birthYear: 1901, deathYear: 1987 })
})

test('parseLabel takes a year after "d." as the death', () => {
  assert.deepEqual(parseLabel('Karl Lind\nd. 1994'), { name: 'Karl Lind', birthYear: null, deathYear: 1994 })
})
