export function createBillingApi (http) {
  return {
    /**
     * Has the server verify a store purchase. Rejects with `purchase_invalid`, `purchase_in_use`, `billing_not_configured` or `store_unavailable`.
     * @param {{ storeName: 'appStore' | 'googlePlay', token: string }} purchase
     * @returns {Promise<import('./schema.d.ts').User>}
     */
    submitPurchase: ({ storeName, token }) => http.post('/billing/purchases', { storeName, token })
  }
}
