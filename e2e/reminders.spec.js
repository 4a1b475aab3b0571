import { signUp } from './flows/account.js'
import { addPerson, openTab } from './flows/people.js'
import { expect, test } from './support/fixtures.js'

const getSchedule = (page) => page.evaluate(() => globalThis.kinleafPreview.getNotificationSchedule())

/** Returns a page in Stockholm, at `time`, whose library holds Rosa, born on 12 March 1950. */
async function openDeviceWithRosa ({ openDevice, server }, time) {
  const { page } = await openDevice({ timezoneId: 'Europe/Stockholm' })
  await page.clock.install({ time })
  await signUp(page, server)
  await addPerson(page, { name: 'Rosa Lind', birthDate: '12 March 1950' })
  return page
}

test('the 08:00 notification opens the birthday card', { tag: '@acceptance-8' }, async ({ openDevice, server }) => {
  const page = await openDeviceWithRosa({ openDevice, server }, '2026-03-12T07:40:00+01:00')
  const notification = page.getByRole('button', { name: 'Notification: On this day, 1 birthday' })
  await expect.poll(() => getSchedule(page)).not.toEqual([])

  await page.clock.pauseAt('2026-03-12T07:59:58+01:00')
  await expect(notification).toBeHidden()
  await page.clock.runFor(3000)
  await expect(notification).toBeVisible()
  await page.clock.resume()
  await notification.click()

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Rosa turns 76' })).toBeVisible()
})

test('Home changes at midnight', async ({ openDevice, server }) => {
  const page = await openDeviceWithRosa({ openDevice, server }, '2026-03-11T23:50:00+01:00')
  await openTab(page, 'Home')
  await expect(page.getByText('A quiet day')).toBeVisible()

  await page.clock.fastForward('11:00')

  await expect(page.getByRole('button', { name: 'Rosa turns 76, Born 1950' })).toBeVisible()
})

test('a swipe shows the next day', async ({ openDevice, server }) => {
  const page = await openDeviceWithRosa({ openDevice, server }, '2026-03-11T12:00:00+01:00')
  await openTab(page, 'Home')
  await page.getByRole('button', { name: 'Browse other days' }).click()
  await expect(page.getByRole('button', { name: 'Skip to' })).toBeVisible()

  await page.mouse.move(320, 220)
  await page.mouse.down()
  await page.mouse.move(80, 220, { steps: 12 })
  await page.mouse.up()

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible()
})
