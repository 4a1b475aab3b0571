import { createInvalidPurchaseError } from '../src/billing/errors.js'

function parseToken (token) {
  try {
    return JSON.parse(token)
  } catch (error) {
    throw createInvalidPurchaseError('token is not JSON', error)
  }
}

/**
 * Accepts the unsigned tokens of the app's dev/adapters/fakeBilling.js, so that buying works in the preview.
 * @returns {Omit<import('../src/billing/stores.js').BillingStore, 'readNotification'>}
 */
export function createLocalBillingStore () {
  const purchasesById = new Map()

  return {
    async getPurchaseId (token) {
      const purchase = parseToken(token)
      purchasesById.set(purchase.purchaseId, purchase)
      return purchase.purchaseId
    },

    async getSubscription (purchaseId) {
      if (!purchasesById.has(purchaseId)) throw createInvalidPurchaseError(`purchaseId ${purchaseId} is unknown`)
      const { productId, accountId, expiresAt } = purchasesById.get(purchaseId)
      return { productId, accountId, expiresAt, isActive: expiresAt > Date.now() }
    }
  }
}
