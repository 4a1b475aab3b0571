import { useEffect, useRef, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { formatDuration } from '../../domain/mediaText.js'
import { useAdapters } from '../../hooks/index.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Card, IconButton, ProgressBar, getErrorMessage, showToast } from '../ui/index.js'
import { useTemporaryFile } from './useMediaFile.js'

const SKIP_DURATION_SEC = 15

/** Plays a recording. Nothing is downloaded or decrypted until the user presses Play. */
export function AudioPlayer ({ media }) {
  const [isStarted, setIsStarted] = useState(false)
  if (isStarted) return <StartedPlayer media={media} setIsStarted={setIsStarted} />
  return <PlayerCard media={media} positionSec={0} onToggle={() => setIsStarted(true)} />
}

function StartedPlayer ({ media, setIsStarted }) {
  const { audio } = useAdapters()
  const { uri, error } = useTemporaryFile(media)
  const playerRef = useRef(null)
  const [{ isPlaying, positionSec }, setStatus] = useState({ isPlaying: false, positionSec: 0 })

  useEffect(() => {
    if (!uri) return
    const player = audio.createPlayer(uri, setStatus)
    playerRef.current = player
    player.play()
    return () => player.release()
  }, [audio, uri])

  useEffect(() => {
    if (!error) return
    showToast(getErrorMessage(error), { tone: 'error' })
    setIsStarted(false)
  }, [error, setIsStarted])

  return (
    <PlayerCard
      media={media}
      positionSec={positionSec}
      isLoading={!uri}
      isPlaying={isPlaying}
      onToggle={() => isPlaying ? playerRef.current.pause() : playerRef.current.play()}
      onSkip={uri && ((offsetSec) => playerRef.current.seekTo(Math.max(0, positionSec + offsetSec)))}
    />
  )
}

function PlayerCard ({ media, positionSec, isLoading = false, isPlaying = false, onToggle, onSkip }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const durationSec = media.durationSec ?? 0
  const detail = [positionSec > 0 && formatDuration(positionSec), formatDuration(durationSec)].filter(Boolean).join(' / ')
  return (
    <Card style={styles.card}>
      {isLoading
        ? <ActivityIndicator aria-label='Opening the recording' color={colors.primary} style={styles.spinner} />
        : <IconButton variant='filled' icon={isPlaying ? 'pause' : 'play'} label={isPlaying ? 'Pause' : 'Play recording'} onPress={onToggle} />}
      <ProgressBar label={media.caption || 'Recording'} detail={detail} progress={durationSec && positionSec / durationSec} style={styles.progress} />
      {onSkip && durationSec > SKIP_DURATION_SEC && (
        <View style={styles.skipButtons}>
          <IconButton variant='plain' icon='play-back' label='Back 15 seconds' onPress={() => onSkip(-SKIP_DURATION_SEC)} />
          <IconButton variant='plain' icon='play-forward' label='Forward 15 seconds' onPress={() => onSkip(SKIP_DURATION_SEC)} />
        </View>
      )}
    </Card>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  progress: { flex: 1 },
  skipButtons: { flexDirection: 'row' }
})
