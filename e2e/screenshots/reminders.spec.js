import { openDrawerEntry } from '../flows/navigation.js'
import { goBack, openPerson } from '../flows/people.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('home, the digest and reminders', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  const pressButton = (name) => page.getByRole('button', { name }).click()
  await expect(page.getByText('Write it down')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Rosa turns' })).toBeVisible()
  await captureScreen(page, 'home-today')

  await pressButton('Browse other days')
  await expect(page.getByRole('button', { name: 'Rosa turns' })).toBeVisible()
  await captureScreen(page, 'on-this-day')
  await pressButton('Next day')
  await captureScreen(page, 'on-this-day-next')
  await goBack(page)

  await pressButton('Write it down')
  await pressButton('Remind me')
  await expect(page.getByRole('button', { name: 'Set reminder' })).toBeVisible()
  await captureScreen(page, 'memory-reminder')
  await pressButton('Set reminder')
  await page.getByRole('button', { name: 'Save', exact: true }).click()

  await openPerson(page, 'Rosa Lind')
  await pressButton('Jump to')
  await pressButton('1980s')
  await expect(page.getByRole('dialog')).toBeHidden()
  await captureScreen(page, 'person-timeline-decade')
  await goBack(page)

  await openDrawerEntry(page, 'Reminders')
  await expect(page.getByRole('button', { name: 'Muted people' })).toBeVisible()
  await captureScreen(page, 'reminders')
})
