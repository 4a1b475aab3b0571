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
        <IconDisc icon={icon} tone={tone} size={72} style={styles.disc} />
        <Text role='heading' variant='display' align='center'>{title}</Text>
        <Text color='textSecondary' align='center'>{message}</Text>
      </View>
      {children}
    </FormScreen>
  )
}

const createStyles = ({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm, marginBottom: spacing.sm },
  disc: { marginBottom: spacing.sm }
})
