import { useAtom } from 'jotai'
import { View } from 'react-native'
import { imageConsentRequestAtom } from '../../state/atoms.js'
import { useStyles } from '../../theme/index.js'
import { Button, IconDisc, Sheet, Text } from '../ui/index.js'

const POINTS = [
  { icon: 'lock-open-outline', title: 'A decrypted copy is sent', text: 'To find faces in your photos or read a family chart, our server has to see the picture. It travels over a secure (TLS) connection.' },
  { icon: 'trash-outline', title: 'Nothing is kept', text: 'The copy is gone as soon as it has been read. We never see the names you add.' },
  { icon: 'hand-left-outline', title: 'It’s your choice', text: 'Turn this off in Settings at any time. You can always tag faces and add people by hand.' }
]

/** Shows the explainer of `useImageConsent`. It is mounted once, at the root. */
export function ImageConsentSheet () {
  const styles = useStyles(createStyles)
  const [request, setRequest] = useAtom(imageConsentRequestAtom)

  function answerRequest (isGiven) {
    setRequest(null)
    request?.resolve(isGiven)
  }

  return (
    <Sheet isOpen={request !== null} title='Let Kinleaf look at your pictures?' onClose={() => answerRequest(false)}>
      {POINTS.map(({ icon, title, text }) => (
        <View key={title} style={styles.point}>
          <IconDisc icon={icon} tone='secondary' />
          <View style={styles.text}>
            <Text variant='bodyStrong'>{title}</Text>
            <Text variant='secondary'>{text}</Text>
          </View>
        </View>
      ))}
      <View style={styles.buttons}>
        <Button label='Allow' onPress={() => answerRequest(true)} />
        <Button label='Not now' variant='neutral' onPress={() => answerRequest(false)} />
      </View>
    </Sheet>
  )
}

const createStyles = ({ spacing }) => ({
  point: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  buttons: { gap: spacing.sm, marginTop: spacing.sm }
})
