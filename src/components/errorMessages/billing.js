export const BILLING_MESSAGES = {
  store_unavailable: 'We can’t reach the store just now. Please try again in a moment.',
  billing_not_configured: 'Plans aren’t on sale here yet.',
  purchase_invalid: 'The store couldn’t confirm that purchase. Try Restore purchases in a moment.',
  purchase_in_use: 'This phone’s subscription belongs to another Kinleaf account. Sign in to that account to use it.',
  purchase_on_other_store: 'Your plan was bought with another store account. Change it there, so that you don’t pay twice.',
  purchase_unconfirmed: 'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore purchases when you’re online. You won’t pay again.'
}
