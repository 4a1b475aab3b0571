import { Card, SectionHeader } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

/** A card of ListRows under an overline. */
export function SettingsSection ({ title, children }) {
  const styles = useStyles(createStyles)
  return (
    <>
      <SectionHeader title={title} style={styles.header} />
      <Card isPadded={false} style={styles.card}>{children}</Card>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  header: { paddingTop: spacing.xl },
  card: { paddingVertical: spacing.xs }
})
