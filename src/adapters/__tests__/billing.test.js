import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { createBilling } from '../billing.js'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

function createBillingOver (nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule)
  return createBilling()
}

test('passes an order to the native module as positional parameters', async () => {
  const purchaseProduct = jest.fn(async () => ({ status: 'cancelled' }))
  await createBillingOver({ purchaseProduct }).purchaseProduct({ productId: 'product', accountId: 'account', isDowngrade: false })
  expect(purchaseProduct).toHaveBeenCalledWith('product', 'account', false)
})

test('converts a native failure to store_unavailable', async () => {
  const billing = createBillingOver({ getProducts: () => Promise.reject(new Error('responseCode 3')) })
  await expect(billing.getProducts([])).rejects.toMatchObject({ code: 'store_unavailable' })
})

test('finishes a purchase on iOS only', async () => {
  const finishPurchase = jest.fn(async () => {})
  await createBillingOver({ finishPurchase }).finishPurchase('token')
  expect(finishPurchase).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
})
