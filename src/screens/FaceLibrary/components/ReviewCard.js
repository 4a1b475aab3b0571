import { useRouter } from 'expo-router'
import { FaceCrop } from '../../../components/faces/FaceCrop.js'
import { Card, ListRow, formatCount } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

/** Leads to the review while any face is not confirmed. */
export function ReviewCard ({ groups }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const getFaces = (status) => groups.filter((group) => group.status === status).flatMap((group) => group.faces)
  const [suggestedFaces, unnamedFaces] = [getFaces('suggested'), getFaces('unnamed')]
  const firstFace = suggestedFaces[0] ?? unnamedFaces[0]
  if (!firstFace) return null
  const counts = [suggestedFaces.length > 0 && formatCount(suggestedFaces.length, 'suggestion'), unnamedFaces.length > 0 && `${unnamedFaces.length.toLocaleString()} without a name`]
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow leading={<FaceCrop face={firstFace} size={48} />} title='Review faces' subtitle={counts.filter(Boolean).join(' · ')} hasChevron onPress={() => router.push('/faces/review')} />
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { marginTop: spacing.xs, marginBottom: spacing.sm, paddingVertical: spacing.xs }
})
