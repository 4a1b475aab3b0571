import { View } from 'react-native'
import { MediaMosaic } from '../../../components/media/MediaMosaic.js'
import { Avatar, Icon, Text, Touchable } from '../../../components/ui/index.js'
import { formatClockTime, formatDayLabel, getMessagePreview } from '../../../domain/chat/chatText.js'
import { useAction, useActionMenu, useLibrary } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { ChallengeCard } from './ChallengeCard.js'

const AVATAR_SIZE = 30

export function MessageRow ({ chat, message }) {
  const styles = useStyles(createStyles)
  const { isOwn, isFirstOfDay, isFirstOfRun, isLastOfRun, status, senderName, createdAt, media } = message
  const showsSender = !isOwn && !chat.isDirect
  const text = message.body || (message.photoCount > 0 && media.length === 0 ? getMessagePreview(message) : '')
  return (
    <View style={isFirstOfRun ? styles.firstOfRun : styles.laterInRun}>
      {isFirstOfDay && <Text role='heading' variant='overline' align='center' style={styles.day}>{formatDayLabel(createdAt)}</Text>}
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {showsSender && <View style={styles.avatar}>{isFirstOfRun && <Avatar id={message.ownerId} name={senderName} size={AVATAR_SIZE} />}</View>}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {showsSender && isFirstOfRun && <Text variant='caption' numberOfLines={1} style={styles.note}>{senderName}</Text>}
          {media.length > 0 && <View style={styles.fullWidth}><MediaMosaic mediaItems={media} /></View>}
          {message.challenge && <ChallengeCard chat={chat} message={message} style={styles.fullWidth} />}
          {text !== '' && (
            <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
              <Text selectable color={isOwn ? 'onPrimary' : 'textPrimary'}>{text}</Text>
            </View>
          )}
          {status === 'failed' && <FailureButton message={message} />}
          {status === 'sending' && <Text variant='caption' style={styles.note}>Sending…</Text>}
          {status === 'sent' && isLastOfRun && <Text variant='caption' style={styles.note}>{formatClockTime(createdAt)}</Text>}
        </View>
      </View>
    </View>
  )
}

function FailureButton ({ message }) {
  const styles = useStyles(createStyles)
  const { messages } = useLibrary()
  const openActionMenu = useActionMenu()
  const retry = useAction(() => messages.retryMessage(message))
  const discard = useAction(() => messages.discardMessage(message))
  const actions = [
    { label: 'Send again', icon: 'refresh', onPress: retry.run },
    { label: 'Delete message', icon: 'trash-outline', isDestructive: true, onPress: discard.run }
  ]
  return (
    <Touchable onPress={() => openActionMenu({ actions })} style={styles.failure}>
      <Icon name='alert-circle' size={16} color='error' />
      <Text variant='label' color='error'>Not sent. Tap to try again</Text>
    </Touchable>
  )
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  firstOfRun: { paddingTop: spacing.sm },
  laterInRun: { paddingTop: 3 },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  column: { width: '78%', alignItems: 'flex-start', gap: 3 },
  ownColumn: { alignItems: 'flex-end' },
  fullWidth: { alignSelf: 'stretch' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  otherBubble: { borderTopLeftRadius: 6, backgroundColor: colors.surfaceMuted },
  note: { paddingHorizontal: spacing.xs },
  failure: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
})
