import pLimit from 'p-limit'
import { KinleafError } from '../../domain/errors.js'
import { PRODUCT_IDS, TIERS, isLowerTier } from '../../domain/tiers.js'

/**
 * The store's own billing. A failure rejects with `store_unavailable`.
 * @typedef {object} BillingAdapter
 * @property {'appStore' | 'googlePlay'} storeName
 * @property {(productIds: string[]) => Promise<{ productId: string, price: string }[]>} getProducts `price` is per month, formatted by the store.
 * @property {(order: { productId: string, accountId: string, isDowngrade: boolean }) => Promise<{ status: 'purchased' | 'pending' | 'cancelled', token?: string }>} purchaseProduct
 * @property {() => Promise<{ token: string, isFinished: boolean }[]>} listPurchases The store account's current subscriptions.
 * @property {() => Promise<void>} refreshPurchases May ask the user to sign in to the store.
 * @property {(token: string) => Promise<void>} finishPurchase
 * @property {() => Promise<void>} openSubscriptionSettings
 * @property {(listener: () => void) => () => void} subscribeToPurchases Reports a purchase that completed outside `purchaseProduct`.
 *
 * @typedef {typeof TIERS.free & { tier: string, price: string | null }} Plan
 */

/** Sells the tiers. Only the server sets the tier, so each purchase stays unfinished in the store until the server has it. */
export function createPlansService ({ adapters: { billing }, api, account, socket, userId }) {
  const enqueue = pLimit(1)
  let unsubscribe

  async function submitPurchases (purchases) {
    for (const { token } of purchases) {
      await api.billing.submitPurchase({ storeName: billing.storeName, token })
      await billing.finishPurchase(token)
    }
  }

  async function submitUnfinishedPurchases () {
    await submitPurchases((await billing.listPurchases()).filter(({ isFinished }) => !isFinished))
  }

  /** A failure is tried again when the socket next connects. */
  const runInBackground = (task) => Promise.allSettled([enqueue(task)])
  const requestUserRefresh = () => runInBackground(account.refreshUser)
  const requestSubmission = () => runInBackground(submitUnfinishedPurchases)

  /** Runs before the store charges anything: the server must be reachable, and the user must not end up paying twice. */
  async function assertPurchaseAllowed () {
    const purchases = await billing.listPurchases()
    await submitPurchases(purchases)
    await enqueue(account.refreshUser)
    const { tier } = account.getUser()
    if (tier !== 'free' && purchases.length === 0) {
      throw new KinleafError('purchase_on_other_store', `tier ${tier} was not bought with this ${billing.storeName} account`)
    }
  }

  return {
    /** @returns {Promise<Plan[]>} From the lowest tier up. `price` is null for Free, and for a product that the store does not offer. */
    async getPlans () {
      const products = await billing.getProducts(Object.values(PRODUCT_IDS))
      if (products.length === 0) throw new KinleafError('store_unavailable', `${billing.storeName} offers none of the products`)
      const getPrice = (tier) => products.find(({ productId }) => productId === PRODUCT_IDS[tier])?.price ?? null
      return Object.entries(TIERS).map(([tier, limits]) => ({ ...limits, tier, price: getPrice(tier) }))
    },

    /**
     * @returns {Promise<'active' | 'scheduled' | 'pending' | 'cancelled'>} A `scheduled` downgrade starts at the next renewal.
     * Rejects with `purchase_unconfirmed` if the store charged and the server has not confirmed it yet.
     */
    async purchase (tier) {
      await assertPurchaseAllowed()
      if (account.getUser().tier === tier) return 'active'
      const isDowngrade = isLowerTier(tier, account.getUser().tier)
      const { status, token } = await billing.purchaseProduct({ productId: PRODUCT_IDS[tier], accountId: userId, isDowngrade })
      if (status !== 'purchased') return status
      try {
        await submitPurchases([{ token }])
        await enqueue(account.refreshUser)
      } catch (error) {
        const isRefusal = [409, 422].includes(error.statusCode)
        throw isRefusal ? error : new KinleafError('purchase_unconfirmed', `the purchase of tier ${tier} is not confirmed: ${error.message}`)
      }
      if (account.getUser().tier === tier) return 'active'
      return isDowngrade ? 'scheduled' : 'pending'
    },

    /** @returns {Promise<string>} The tier after the store account's subscriptions were submitted. */
    async restore () {
      await billing.refreshPurchases()
      await submitPurchases(await billing.listPurchases())
      await enqueue(account.refreshUser)
      return account.getUser().tier
    },

    start () {
      socket.on('connect', requestSubmission).on('connect', requestUserRefresh).on('account:changed', requestUserRefresh)
      unsubscribe = billing.subscribeToPurchases(requestSubmission)
    },

    async stop () {
      socket.off('connect', requestSubmission).off('connect', requestUserRefresh).off('account:changed', requestUserRefresh)
      // A refresh that ended after sign-out would store the session again.
      await enqueue(() => unsubscribe?.())
    }
  }
}
