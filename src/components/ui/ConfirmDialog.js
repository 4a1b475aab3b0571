import { useAtom } from 'jotai'
import { Modal, ScrollView, View } from 'react-native'
import { confirmationAtom } from '../../state/atoms.js'
import { useStyles } from '../../theme/index.js'
import { Button } from './Button.js'
import { Text } from './Text.js'

/** Shows the dialog of `useConfirm`. It is mounted once, at the root. */
export function ConfirmDialog () {
  const styles = useStyles(createStyles)
  const [confirmation, setConfirmation] = useAtom(confirmationAtom)
  if (!confirmation) return null
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = confirmation

  function closeDialog (isConfirmed) {
    setConfirmation(null)
    resolve(isConfirmed)
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType='fade' onRequestClose={() => closeDialog(false)}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' style={styles.backdrop} contentContainerStyle={styles.frame}>
        <View role='alertdialog' aria-label={title} style={styles.dialog}>
          <Text role='heading' variant='title'>{title}</Text>
          {Boolean(message) && <Text color='textSecondary'>{message}</Text>}
          <View style={styles.buttons}>
            <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={() => closeDialog(true)} />
            <Button label={cancelLabel} variant='neutral' onPress={() => closeDialog(false)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  )
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating
  },
  buttons: { gap: spacing.sm, marginTop: spacing.lg }
})
