import { ScrollView } from 'react-native'
import { Button, IconDisc, ProgressBar, Text } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

export function ImportProgress ({ progress, onCancel }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconDisc icon='leaf' size={120} style={styles.disc} />
      <Text role='heading' variant='title' align='center'>Adding your family</Text>
      <Text color='textSecondary' align='center'>You can go back and keep using Kinleaf while this finishes.</Text>
      <ProgressBar label='Importing' progress={progress} detail={`${Math.round(progress * 100)}%`} style={styles.progress} />
      <Button variant='secondary' label='Cancel' onPress={onCancel} />
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  disc: { alignSelf: 'center', marginBottom: spacing.lg },
  progress: { marginVertical: spacing.lg }
})
