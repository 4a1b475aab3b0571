import { useSetAtom } from 'jotai'
import { imageConsentRequestAtom } from '../state/atoms.js'
import { useLibrary } from './useLibrary.js'
import { useLibraryQuery } from './useLibraryQuery.js'

/**
 * Whether decrypted pictures may be sent to the server. `hasConsent` is undefined while it loads.
 * `ensureConsent` shows the explainer unless the user has agreed already, and resolves to the answer.
 * @returns {{ hasConsent?: boolean, ensureConsent: () => Promise<boolean>, withdrawConsent: () => Promise<void> }}
 */
export function useImageConsent () {
  const { imageConsent } = useLibrary()
  const setRequest = useSetAtom(imageConsentRequestAtom)
  const { data: hasConsent } = useLibraryQuery({ key: ['imageConsent'], topics: ['setting'], load: imageConsent.hasConsent })

  async function ensureConsent () {
    if (await imageConsent.hasConsent()) return true
    const isGiven = await new Promise((resolve) => setRequest({ resolve }))
    if (isGiven) await imageConsent.setConsent(true)
    return isGiven
  }

  return { hasConsent, ensureConsent, withdrawConsent: () => imageConsent.setConsent(false) }
}
