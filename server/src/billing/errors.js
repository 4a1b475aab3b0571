import { ApiError } from '../errors.js'

export const createInvalidPurchaseError = (message, cause) => new ApiError(422, 'purchase_invalid', message, { cause })

export const createStoreUnavailableError = (storeName, cause) => new ApiError(502, 'store_unavailable', `the request to ${storeName} failed`, { cause })

export const createPurchaseInUseError = (userId) => new ApiError(409, 'purchase_in_use', `the purchase belongs to an account other than userId ${userId}`)
