import { useSetAtom } from 'jotai'
import { useCallback } from 'react'
import { actionMenuAtom } from '../state/atoms.js'

/**
 * Returns a function that opens a sheet of actions, for a long press or a "more" button.
 * @returns {(menu: { title?: string, actions: { label: string, icon?: string, isDestructive?: boolean, onPress: () => void }[] }) => void}
 */
export function useActionMenu () {
  const setActionMenu = useSetAtom(actionMenuAtom)
  return useCallback((menu) => setActionMenu({ ...menu, isOpen: true }), [setActionMenu])
}
