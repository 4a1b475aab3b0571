import { atom } from 'jotai'
import { atomWithReset } from 'jotai/utils'

/** `light`, `dark` or `auto`. Change it through `useThemeMode`, which also stores it. */
export const themeModeAtom = atom('auto')

export const isQuickCaptureOpenAtom = atom(false)

/** The open dialog of `useConfirm`, or null. */
export const confirmationAtom = atom(null)

/** The last menu of `useActionMenu`. It keeps its content while the sheet slides out. */
export const actionMenuAtom = atomWithReset({ isOpen: false, actions: [] })

/** The open request of `useImageConsent`, as `{ resolve }`, or null. */
export const imageConsentRequestAtom = atom(null)
