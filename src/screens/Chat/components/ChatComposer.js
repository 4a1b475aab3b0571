import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { ConnectionBanner } from '../../../components/chat/ConnectionBanner.js'
import { Composer } from '../../../components/Composer.js'
import { DraftStrip } from '../../../components/media/DraftStrip.js'
import { useMediaCapture } from '../../../components/media/useMediaCapture.js'
import { IconButton, getErrorMessage, showToast } from '../../../components/ui/index.js'
import { useActionMenu, useDiscardGuard, useLibrary } from '../../../hooks/index.js'
import { useIsConnected } from '../../../hooks/useChats.js'
import { useStyles } from '../../../theme/index.js'

/** The text is saved on the device at each change. A draft that cannot be read or saved only fails to outlive the screen. */
function useDraft (chatId) {
  const { messages } = useLibrary()
  const [text, setText] = useState(null)
  useEffect(() => {
    Promise.allSettled([messages.getDraft(chatId).then((savedText) => setText((typedText) => typedText ?? savedText))])
  }, [chatId, messages])

  function changeText (newText) {
    setText(newText)
    Promise.allSettled([messages.saveDraft(chatId, newText)])
  }

  return [text ?? '', changeText]
}

export function ChatComposer ({ chat, children }) {
  const styles = useStyles(createStyles)
  const { messages } = useLibrary()
  const openActionMenu = useActionMenu()
  const isConnected = useIsConnected()
  const [text, changeText] = useDraft(chat.id)
  const [photos, setPhotos] = useState([])
  const isAcceptingRef = useRef(false)
  const capture = useMediaCapture({ mediaCount: photos.length, onAdd: (draft) => setPhotos((drafts) => [...drafts, draft]) })
  useDiscardGuard(photos.length > 0)

  function clearComposer () {
    isAcceptingRef.current = false
    changeText('')
    setPhotos([])
  }

  // Not a `useAction`, because the next message can be sent while this one awaits its acknowledgement.
  function sendMessage () {
    if (isAcceptingRef.current) return
    isAcceptingRef.current = true
    messages.sendMessage(chat.id, { body: text.trim(), media: photos }, { onAccepted: clearComposer }).catch((error) => {
      isAcceptingRef.current = false
      showToast(getErrorMessage(error), { tone: 'error' })
    })
  }

  const openPhotoMenu = () => openActionMenu({
    actions: [
      { label: 'Choose photos', icon: 'images-outline', onPress: () => capture.pickFromLibrary(['photo']) },
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => capture.captureWithCamera('photo') }
    ]
  })

  const accessory = (!isConnected || photos.length + capture.preparingCount > 0) && (
    <View style={styles.accessory}>
      <ConnectionBanner />
      <DraftStrip mediaItems={photos} preparingCount={capture.preparingCount} onRemove={(draft) => setPhotos(photos.filter((photo) => photo !== draft))} />
    </View>
  )

  return (
    <Composer
      label='Message'
      value={text}
      onChange={changeText}
      onSend={sendMessage}
      canSend={isConnected && capture.preparingCount === 0 && (text.trim() !== '' || photos.length > 0)}
      leading={<IconButton icon='image-outline' label='Add photos' size={48} onPress={openPhotoMenu} />}
      accessory={accessory}
    >
      {children}
    </Composer>
  )
}

const createStyles = ({ spacing }) => ({
  accessory: { gap: spacing.sm, paddingBottom: spacing.sm }
})
