import { ScrollView, View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Button } from './Button.js'
import { IconDisc } from './IconDisc.js'
import { Text } from './Text.js'

/**
 * Fills the free space with an icon disc, a title, one sentence and what to do next. It scrolls if large text overflows.
 * @param {object} props
 * @param {string} props.icon
 * @param {'primary' | 'secondary' | 'warning' | 'error'} [props.tone]
 * @param {string} props.title
 * @param {string} props.message
 * @param {{ label: string, onPress: () => void }} [props.action] The props of a Button.
 * @param {{ label: string, onPress: () => void }} [props.secondaryAction]
 */
export function EmptyState ({ icon, tone, title, message, action, secondaryAction, style }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' contentContainerStyle={[styles.content, style]}>
      <IconDisc icon={icon} tone={tone} size={120} style={styles.disc} />
      <Text role='heading' variant='title' align='center'>{title}</Text>
      <Text color='textSecondary' align='center' style={styles.message}>{message}</Text>
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant='secondary' {...secondaryAction} />}
        </View>
      )}
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  disc: { marginBottom: spacing.lg },
  message: { maxWidth: 306 },
  actions: { width: '100%', maxWidth: 306, gap: spacing.md, marginTop: spacing.lg }
})
