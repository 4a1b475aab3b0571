import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useConfirm } from './useConfirm.js'

/** The options of `useConfirm`, for a sheet that guards its own text. */
export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you wrote here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true
}

/**
 * Asks before the screen closes while `isDirty`, whether by a button, a swipe or Android's back button.
 * @returns {{ allowLeaving: () => void }} Call `allowLeaving` after a save, before navigating away.
 */
export function useDiscardGuard (isDirty) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || await confirm(DISCARD_CONFIRMATION)) navigation.dispatch(data.action)
  })

  return { allowLeaving: () => { isLeavingAllowedRef.current = true } }
}
