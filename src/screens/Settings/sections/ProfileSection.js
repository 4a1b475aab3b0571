import { useRouter } from 'expo-router'
import { Avatar, Card, ListRow } from '../../../components/ui/index.js'
import { useAccountState } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'

export function ProfileSection () {
  const styles = useStyles(createStyles)
  const router = useRouter()
  const { user } = useAccountState()
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={user.displayName}
        titleVariant='name'
        subtitle={user.email}
        leading={<Avatar id={user.id} name={user.displayName} size={56} />}
        hasChevron
        accessibilityHint='Changes your name'
        onPress={() => router.push('/profile/edit')}
      />
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { marginTop: spacing.sm, paddingVertical: spacing.sm }
})
