import { StyleSheet } from 'react-native'
import { MediaTile } from '../../../components/media/MediaTile.js'
import { UPLOAD_STATES } from '../../../components/media/uploadStates.js'
import { Button, ListRow, getErrorMessage } from '../../../components/ui/index.js'
import { MEDIA_KIND_NOUNS, formatByteCount } from '../../../domain/mediaText.js'
import { capitalize, joinDetails } from '../../../domain/personText.js'
import { useAction, useLibrary, useLibraryQuery } from '../../../hooks/index.js'

export function UploadRow ({ upload: { mediaId, uploadState, errorCode, byteCount } }) {
  const { uploads } = useLibrary()
  const { data: media } = useLibraryQuery({ key: ['media', mediaId], topics: ['media'], load: ({ records }) => records.get('media', mediaId) })
  const retry = useAction(uploads.retryFailedUploads)
  if (!media) return null
  const isFailed = uploadState === 'failed'
  return (
    <ListRow
      leading={<MediaTile media={media} style={styles.tile} />}
      title={media.caption || capitalize(MEDIA_KIND_NOUNS[media.kind])}
      subtitle={isFailed ? getErrorMessage({ code: errorCode }) : joinDetails([UPLOAD_STATES[uploadState].label, formatByteCount(byteCount)])}
      trailing={isFailed && <Button variant='text' isCompact label='Retry' onPress={retry.run} />}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  tile: { width: 64, height: 64 }
})
