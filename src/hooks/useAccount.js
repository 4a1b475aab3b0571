import { useContext } from 'react'
import { AccountContext } from '../state/contexts.js'
import { useObservable } from './useObservable.js'

/** @returns {ReturnType<import('../services/account/accountService.js').createAccountService>} */
export const useAccount = () => useContext(AccountContext)

/** @returns {import('../services/account/accountService.js').AccountState} */
export const useAccountState = () => useObservable(useAccount())
