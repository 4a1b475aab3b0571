import { useRouter } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { Chip } from '../../../components/ui/index.js'
import { formatKinship } from '../../../domain/kinship/kinshipTerms.js'
import { getFirstName } from '../../../domain/personRules.js'
import { joinDetails } from '../../../domain/personText.js'
import { useCloseFamily } from '../../../hooks/usePeople.js'
import { useStyles } from '../../../theme/index.js'

const COLLAPSED_COUNT = 3

/** Chips that open the person's partners, children, parents and siblings. */
export function CloseFamily ({ personId }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const { data: relatives = [] } = useCloseFamily(personId)
  const [isExpanded, setIsExpanded] = useState(false)
  if (relatives.length === 0) return null
  const shownRelatives = isExpanded || relatives.length === COLLAPSED_COUNT + 1 ? relatives : relatives.slice(0, COLLAPSED_COUNT)
  const hiddenCount = relatives.length - shownRelatives.length
  return (
    <View style={styles.chips}>
      {shownRelatives.map(({ person, kinship }, index) => {
        const name = getFirstName(person.name)
        const fullLabel = joinDetails([name, formatKinship(kinship, person.gender)])
        // While collapsed, the chips keep to one line.
        const label = hiddenCount === 0 || index === 0 ? fullLabel : name
        return <Chip key={person.id} label={label} aria-label={fullLabel} onPress={() => router.push(`/person/${person.id}`)} />
      })}
      {hiddenCount > 0 && <Chip label={`+${hiddenCount}`} aria-label={`Show ${hiddenCount} more relatives`} onPress={() => setIsExpanded(true)} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm, marginTop: spacing.sm }
})
