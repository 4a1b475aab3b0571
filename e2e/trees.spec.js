import { signUp } from './flows/account.js'
import { openPerson } from './flows/people.js'
import { openSearch, typeQuery } from './flows/search.js'
import { addNewPerson, chooseMenuItem, createTree, dragCardOnto, dragPointer, getCard, getCardCenter, holdCard, openTree } from './flows/trees.js'
import { expect, test } from './support/demoFixtures.js'

test.describe('a new tree with two people', () => {
  let page

  test.beforeEach(async ({ openDevice, server }) => {
    ({ page } = await openDevice())
    await signUp(page, server)
    await createTree(page, 'The Bergs')
    await addNewPerson(page, 'Anna')
    await addNewPerson(page, 'Bo')
  })

  const getRowDistance = async () => (await getCardCenter(page, 'Bo')).y - (await getCardCenter(page, 'Anna')).y

  test('refuses to make a child the parent of their parent', { tag: '@acceptance-6' }, async () => {
    await dragCardOnto(page, 'Anna', 'Bo')
    await chooseMenuItem(page, 'Anna is Bo’s parent')
    await expect.poll(getRowDistance).toBeGreaterThan(100)

    await dragCardOnto(page, 'Bo', 'Anna')
    await chooseMenuItem(page, 'Bo is Anna’s parent')

    await expect(page.getByText('Bo can’t be a parent of Anna. That would make Anna their own ancestor.')).toBeVisible()
    expect(await getRowDistance()).toBeGreaterThan(100)
  })

  test('keeps a card where it was dropped until Tidy up', async () => {
    const start = await getCardCenter(page, 'Bo')
    await dragPointer(page, start, { x: start.x, y: start.y + 160 })
    await expect.poll(getRowDistance).toBeCloseTo(160, -1)

    await page.getByRole('button', { name: 'Tree options' }).click()
    await chooseMenuItem(page, 'Tidy up')

    await expect.poll(getRowDistance).toBeCloseTo(0)
  })

  test('removes a person by long press, and restores them with Undo', async () => {
    await holdCard(page, 'Bo')
    await page.mouse.up()
    await chooseMenuItem(page, 'Remove from this tree')
    await expect(getCard(page, 'Bo')).toBeHidden()

    await page.getByRole('button', { name: 'Undo' }).click()

    await expect(getCard(page, 'Bo')).toBeVisible()
  })
})

test.describe('the demo tree', () => {
  test('pans when a swipe starts on a card', async ({ openDemoDevice }) => {
    const { page } = await openDemoDevice()
    await openTree(page, 'The Lind family')
    const start = await getCardCenter(page, 'Rosa Lind')

    await dragPointer(page, start, { x: start.x + 80, y: start.y })

    await expect.poll(async () => (await getCard(page, 'Rosa Lind').boundingBox()).x).toBeGreaterThan(start.x)
    await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden()
  })

  test('zooms out to everyone with a pinch', async ({ openDemoDevice }) => {
    const { context, page } = await openDemoDevice()
    await openTree(page, 'The Lind family')
    const { x, y } = await getCardCenter(page, 'Rosa Lind')
    const session = await context.newCDPSession(page)
    const sendTouches = (type, distance) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: distance ? [{ x, y: y - distance }, { x, y: y + distance }] : [] })

    await sendTouches('touchStart', 200)
    for (let distance = 190; distance >= 70; distance -= 10) await sendTouches('touchMove', distance)
    await sendTouches('touchEnd')

    await expect.poll(async () => (await getCard(page, 'Rosa Lind').boundingBox()).width).toBeLessThan(55)
  })

  test('flies to a person who is found by name', async ({ openDemoDevice }) => {
    const { page } = await openDemoDevice()
    await openTree(page, 'The Lind family')

    await page.getByRole('button', { name: 'Find in this tree' }).click()
    await page.getByRole('dialog').getByLabel('Find a person').fill('hana')
    await page.getByRole('dialog').getByRole('button', { name: 'Hana Holm' }).click()

    await expect(getCard(page, 'Hana Holm')).toBeInViewport({ ratio: 1 })
  })

  test('gives people their relation and close family', async ({ openDemoDevice }) => {
    const { page } = await openDemoDevice()

    await openPerson(page, 'Rosa Lind')

    await expect(page.getByText(/“Rosie” · your mother/)).toBeVisible()
    await expect(page.getByRole('button', { name: 'Erik · husband' })).toBeVisible()
  })

  test('lets search find relatives', async ({ openDemoDevice }) => {
    const { page } = await openDemoDevice()
    await openSearch(page)

    await typeQuery(page, 'my sister-in-law')

    await expect(page.getByText('Your sister-in-law · born 1984')).toBeVisible()
  })
})
