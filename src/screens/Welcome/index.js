import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { Wordmark } from '../../components/shell/Wordmark.js'
import { Button, Icon, Screen, Text } from '../../components/ui/index.js'
import { useStyles } from '../../theme/index.js'
import { FamilyTreeIllustration } from './components/FamilyTreeIllustration.js'
import { SocialLoginButtons } from './components/SocialLoginButtons.js'

export default function Welcome () {
  const styles = useStyles(createStyles)
  const router = useRouter()
  return (
    <Screen isScrollable contentStyle={styles.content}>
      <Wordmark style={styles.wordmark} />
      <FamilyTreeIllustration style={styles.illustration} />
      <View style={styles.texts}>
        <Text role='heading' variant='display' align='center'>Your family’s{'\n'}memory tree</Text>
        <Text color='textSecondary' align='center'>Keep the people you love, and the stories that go with them.</Text>
      </View>
      <Button label='Continue with e-mail' onPress={() => router.push('/sign-in')} />
      <SocialLoginButtons />
      <View style={styles.promise}>
        <Icon name='lock-closed' size={14} color='secondary' />
        <Text variant='label' color='secondary' style={styles.promiseText}>Private by design. Not even we can read it.</Text>
      </View>
    </Screen>
  )
}

const createStyles = ({ radii, sizes, spacing }) => ({
  content: { gap: spacing.lg },
  wordmark: { alignSelf: 'center', minHeight: sizes.header, marginBottom: -spacing.md },
  illustration: { flexGrow: 1, minHeight: 180, borderRadius: radii.sheet, overflow: 'hidden' },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  promiseText: { flexShrink: 1 }
})
