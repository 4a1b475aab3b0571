import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { formatCount } from '../../components/ui/index.js'

/** A screen reader echoes each key, so the count waits for a pause in typing. */
const ANNOUNCEMENT_DELAY_MS = 600

function formatAnnouncement ({ totalCount, correction }) {
  const countText = totalCount === 0 ? 'No results' : formatCount(totalCount, 'result')
  return correction ? `${countText} for ${correction}` : countText
}

export function useResultAnnouncement (page) {
  const announcement = page ? formatAnnouncement(page) : null
  const queryText = page?.queryText

  useEffect(() => {
    if (announcement === null) return
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(announcement), ANNOUNCEMENT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [announcement, queryText])
}
