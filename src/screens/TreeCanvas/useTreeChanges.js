import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { showToast } from '../../components/ui/index.js'
import { useAction, useLibrary } from '../../hooks/index.js'

/**
 * Runs the canvas's edits and remembers the last one. `applyChange(trees => trees.addToTree(…), focusPersonId?)` shows a refusal as a toast.
 * Leaving the screen forgets it, so that Undo cannot delete a new person who has since been given details or memories.
 */
export function useTreeChanges ({ layout, onFocusPerson }) {
  const { trees } = useLibrary()
  const [lastChange, setLastChange] = useState(null)
  const focusPersonIdRef = useRef(null)
  useFocusEffect(useCallback(() => () => setLastChange(null), []))

  const apply = useAction(async (commitChange, focusPersonId = null) => {
    focusPersonIdRef.current = focusPersonId
    try {
      setLastChange(await commitChange(trees))
    } catch (error) {
      focusPersonIdRef.current = null
      throw error
    }
  })

  // An edit can move every card, so the camera follows the person whom it was about.
  const followFocusPerson = useEffectEvent(() => {
    if (focusPersonIdRef.current) onFocusPerson(focusPersonIdRef.current)
    focusPersonIdRef.current = null
  })
  useEffect(() => followFocusPerson(), [layout])

  const undo = useAction(async () => {
    await trees.undoChange(lastChange)
    setLastChange(null)
    showToast('Change undone')
  })

  return { applyChange: apply.run, rememberChange: setLastChange, undoChange: lastChange ? undo.run : null }
}
