import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Banner, FormScreen, getErrorMessage, IconDisc, Text } from '../ui/index.js'

/**
 * The layout of one step of signing in: an icon, a question, a sentence, then the fields.
 * @param {object} props Also takes `header` and `footer` of FormScreen.
 * @param {Error | null} [props.error] A failure that belongs to no field. It is shown above the buttons.
 */
export function AccountStep ({ icon, tone, title, message, error, footer, children, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <FormScreen footer={<>{error && <Banner icon='alert-circle-outline' message={getErrorMessage(error)} />}{footer}</>} {...props}>
      <View style={styles.introduction}>
        <IconDisc icon={icon} tone={tone} size={56} style={styles.disc} />
        <Text role='heading' variant='display'>{title}</Text>
        <Text color='textSecondary'>{message}</Text>
      </View>
      {children}
    </FormScreen>
  )
}

const createStyles = ({ spacing }) => ({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  disc: { marginBottom: spacing.xs }
})
