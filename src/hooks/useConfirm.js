import { useSetAtom } from 'jotai'
import { useCallback } from 'react'
import { confirmationAtom } from '../state/atoms.js'

/**
 * Returns a function that opens a dialog and resolves to whether the user confirmed.
 * @returns {(options: { title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }) => Promise<boolean>}
 */
export function useConfirm () {
  const setConfirmation = useSetAtom(confirmationAtom)
  return useCallback((options) => new Promise((resolve) => setConfirmation({ ...options, resolve })), [setConfirmation])
}
