import { act, fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'
import { PRODUCT_IDS } from '../../../domain/tiers.js'

async function renderPlans ({ billingState, userFields, startsBackgroundWork } = {}) {
  const device = await createSignedInDevice({ startsBackgroundWork })
  Object.assign(device.adapters.billing, billingState)
  Object.assign(device.server.state.usersById.get(device.library.userId), userFields)
  await device.account.refreshUser()
  return renderScreen('/plans', device)
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }))

test.each([
  ['purchased', /You’re now on Memories/],
  ['pending', /waiting for approval/],
  ['cancelled', /You haven’t been charged/]
])('reports a %s purchase', async (nextStatus, expectedText) => {
  await renderPlans({ billingState: { nextStatus } })
  await screen.findByText('$2.99')

  pressButton('Upgrade to Memories')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('restores a purchase', async () => {
  const { adapters, library } = await renderPlans()
  await adapters.billing.purchaseProduct({ productId: PRODUCT_IDS.archive, accountId: library.userId })

  pressButton('Restore purchases')

  expect(await screen.findByText('You’re on Archive.')).toBeOnTheScreen()
})

test("opens the store's subscription settings", async () => {
  const { adapters } = await renderPlans({ userFields: { tier: 'memories' } })

  await act(async () => pressButton('Manage subscription'))

  expect(adapters.billing.settingsOpenCount).toBe(1)
})

test('explains data above the limit after a downgrade', async () => {
  await renderPlans({ userFields: { storageUsedBytes: 3.2e9 } })

  expect(await screen.findByText(/2.2 GB over your plan/)).toBeOnTheScreen()
})

test('loads the prices on a retry after the store was unavailable', async () => {
  const { adapters } = await renderPlans({ billingState: { isAvailable: false } })
  await screen.findByText(/can’t reach the store/)
  adapters.billing.isAvailable = true

  pressButton('Retry')

  expect(await screen.findByText('$9.99')).toBeOnTheScreen()
})

test('offers no purchase while offline', async () => {
  const { adapters } = await renderPlans({ startsBackgroundWork: true })

  await act(async () => adapters.network.setOnline(false))

  expect(await screen.findByText(/Connect to see prices/)).toBeOnTheScreen()
})
