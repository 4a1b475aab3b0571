import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { getErrorMessage } from '../../../components/errorMessages/index.js'
import { formatCount } from '../../../components/formatCount.js'
import { Banner, Skeleton } from '../../../components/ui/index.js'
import { useAdapters, useLibrary } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'

/** One page, from the HTML that is printed. That holds decrypted photos, so it stays out of the query cache. */
export function PageView ({ book, page, width }) {
  const styles = useStyles(createStyles)
  const { books } = useLibrary()
  const { HtmlView } = useAdapters().components
  const [{ html, missingPhotoCount, error }, setResult] = useState({})
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    let isCurrent = true
    books.renderPreview(book, page, width).catch((error) => ({ error })).then((result) => isCurrent && setResult(result))
    return () => { isCurrent = false }
  }, [books, book, page, width, attemptCount])

  const problem = error ? getErrorMessage(error) : missingPhotoCount > 0 && `${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} on this phone yet.`
  return (
    <>
      <View style={styles.page}>{html ? <HtmlView html={html} label={`Page ${page.number}`} /> : <Skeleton height='100%' radius={0} />}</View>
      {problem && <Banner message={problem} action={{ label: 'Try again', onPress: () => setAttemptCount(attemptCount + 1) }} style={styles.banner} />}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  page: { flex: 1, pointerEvents: 'none' },
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm }
})
