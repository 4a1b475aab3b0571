import { KinleafError } from '../../src/domain/errors.js'
import { PRODUCT_IDS } from '../../src/domain/tiers.js'
import { createMemoryStore } from './memoryStore.js'

const PRICES = { [PRODUCT_IDS.memories]: '$2.99', [PRODUCT_IDS.archive]: '$9.99' }
const PERIOD_MS = 30 * 24 * 3600 * 1000

/**
 * A store that charges nothing. Its unsigned tokens are accepted only by server/dev/localBillingStore.js.
 * A test sets `isAvailable` and `nextStatus`, and calls `approvePendingPurchase`.
 * @returns {import('../../src/services/plans/plansService.js').BillingAdapter}
 */
export function createFakeBilling (store = createMemoryStore()) {
  const listeners = new Set()
  let pendingOrder

  async function savePurchase ({ productId, accountId }) {
    const token = JSON.stringify({ purchaseId: accountId, productId, accountId, expiresAt: Date.now() + PERIOD_MS })
    await store.setItem('purchases', JSON.stringify([{ token, isFinished: false }]))
    return token
  }

  const billing = {
    storeName: 'appStore',
    isAvailable: true,
    nextStatus: 'purchased',
    settingsOpenCount: 0,

    async getProducts (productIds) {
      if (!billing.isAvailable) throw new KinleafError('store_unavailable', 'isAvailable is false')
      return productIds.map((productId) => ({ productId, price: PRICES[productId] }))
    },

    async purchaseProduct (order) {
      const status = billing.nextStatus
      if (status === 'pending') pendingOrder = order
      return status === 'purchased' ? { status, token: await savePurchase(order) } : { status }
    },

    async approvePendingPurchase () {
      await savePurchase(pendingOrder)
      for (const listener of listeners) listener()
    },

    listPurchases: async () => JSON.parse(await store.getItem('purchases') ?? '[]'),
    refreshPurchases: async () => {},
    finishPurchase: (token) => store.setItem('purchases', JSON.stringify([{ token, isFinished: true }])),
    openSubscriptionSettings: async () => { billing.settingsOpenCount += 1 },

    subscribeToPurchases (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
  return billing
}
