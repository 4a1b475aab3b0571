import { requireNativeModule } from 'expo'
import { Linking, Platform } from 'react-native'
import { KinleafError } from '../domain/errors.js'

const STORES = {
  ios: { storeName: 'appStore', settingsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: { storeName: 'googlePlay', settingsUrl: 'https://play.google.com/store/account/subscriptions' }
}

/**
 * Calls the local module in modules/store-billing.
 * @returns {import('../services/plans/plansService.js').BillingAdapter}
 */
export function createBilling () {
  const nativeModule = requireNativeModule('StoreBilling')
  const { storeName, settingsUrl } = STORES[Platform.OS]

  const callModule = (methodName, ...parameters) => nativeModule[methodName](...parameters).catch((error) => {
    throw new KinleafError('store_unavailable', `StoreBilling.${methodName} failed: ${error.message}`)
  })

  return {
    storeName,
    getProducts: (productIds) => callModule('getProducts', productIds),
    purchaseProduct: ({ productId, accountId, isDowngrade }) => callModule('purchaseProduct', productId, accountId, isDowngrade),
    listPurchases: () => callModule('listPurchases'),

    // Google Play has neither step: its list is always current, and the server acknowledges a purchase.
    refreshPurchases: async () => storeName === 'appStore' ? callModule('refreshPurchases') : undefined,
    finishPurchase: async (token) => storeName === 'appStore' ? callModule('finishPurchase', token) : undefined,

    openSubscriptionSettings: () => Linking.openURL(settingsUrl),

    subscribeToPurchases (listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener)
      return () => subscription.remove()
    }
  }
}
