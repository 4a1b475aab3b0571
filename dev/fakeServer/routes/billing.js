import { createLocalBillingStore } from '../../../server/dev/localBillingStore.js'
import { createPurchaseInUseError } from '../../../server/src/billing/errors.js'
import { TIERS_BY_PRODUCT_ID } from '../../../server/src/tiers.js'

export function createBillingRoutes ({ state, realtime }) {
  const store = createLocalBillingStore()

  async function submitPurchase ({ session: { userId }, body }) {
    const { productId, accountId, isActive } = await store.getSubscription(await store.getPurchaseId(body.token))
    if (accountId !== userId) throw createPurchaseInUseError(userId)
    const user = state.usersById.get(userId)
    const tier = isActive ? TIERS_BY_PRODUCT_ID.get(productId) : 'free'
    if (tier !== user.tier) realtime.emitToUsers([userId], 'account:changed', {})
    return Object.assign(user, { tier })
  }

  return [{ method: 'POST', path: '/billing/purchases', handler: submitPurchase }]
}
