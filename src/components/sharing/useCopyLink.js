import { createURL } from 'expo-linking'
import { useAction, useAdapters } from '../../hooks/index.js'
import { showToast } from '../ui/index.js'

/** Returns an action whose `run(path)` copies the app's link to a route. A link holds ids only, and opens nothing for a non-member. */
export function useCopyLink () {
  const { clipboard } = useAdapters()
  return useAction(async (path) => {
    await clipboard.copyText(createURL(path))
    showToast('Link copied. Only members can open it.')
  })
}
