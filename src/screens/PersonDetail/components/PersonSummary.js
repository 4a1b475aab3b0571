import { View } from 'react-native'
import { Skeleton, Text } from '../../../components/ui/index.js'
import { capitalize, getAgeText, getRelationText, joinDetails } from '../../../domain/personText.js'
import { useToday } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { CloseFamily } from './CloseFamily.js'
import { PortraitButton } from './PortraitButton.js'

const PORTRAIT_SIZE = 112

export function PersonSummary ({ person }) {
  const styles = useStyles(createStyles)
  const today = useToday()
  const details = joinDetails([person.nickname && `“${person.nickname}”`, getRelationText(person), getAgeText(person, today)])
  return (
    <View style={styles.summary}>
      <PortraitButton person={person} size={PORTRAIT_SIZE} />
      <Text role='heading' variant='display' align='center'>{person.name}</Text>
      {details !== '' && <Text color='textSecondary' align='center'>{capitalize(details)}</Text>}
      <CloseFamily personId={person.id} />
    </View>
  )
}

export function PersonSummarySkeleton () {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.summary, styles.skeleton]}>
      <Skeleton width={PORTRAIT_SIZE} height={PORTRAIT_SIZE} radius={PORTRAIT_SIZE / 2} />
      <Skeleton width={180} height={28} />
      <Skeleton width={220} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  summary: { alignItems: 'center' },
  skeleton: { gap: spacing.md }
})
