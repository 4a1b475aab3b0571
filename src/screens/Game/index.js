import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { ConnectionBanner } from '../../components/chat/ConnectionBanner.js'
import { Card, EmptyState, Header, ListRow, QueryBoundary, Screen, getErrorMessage } from '../../components/ui/index.js'
import { MODE_NAMES } from '../../domain/game/rules.js'
import { useLibraryQuery } from '../../hooks/index.js'
import { useIsConnected } from '../../hooks/useChats.js'
import { useStyles } from '../../theme/index.js'
import { ModeCard } from './components/ModeCard.js'

export default function Game () {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const isConnected = useIsConnected()
  const query = useLibraryQuery({ key: ['gameOverview'], topics: ['face', 'person', 'media', 'setting'], load: ({ game }) => game.getOverview() })

  function renderOverview (overview) {
    if (overview.reconstruct.missingPersonCount > 0) {
      return (
        <EmptyState
          icon='extension-puzzle'
          title='The game needs faces'
          message={`It’s played with your own family. ${getErrorMessage({ code: 'too_few_faces', ...overview.match })}`}
          action={{ label: 'Import photos', onPress: () => router.push('/faces/import') }}
        />
      )
    }
    return (
      <View style={styles.cards}>
        <ConnectionBanner />
        {Object.keys(MODE_NAMES).map((mode) => <ModeCard key={mode} mode={mode} {...overview[mode]} people={overview.previewPeople} isConnected={isConnected} />)}
        <Card isPadded={false}>
          <ListRow icon='trophy' tone='warning' title='Challenge a friend' subtitle='The same faces for both of you, whenever you each have time.' hasChevron onPress={() => router.push('/challenge/new')} style={styles.challenge} />
        </Card>
      </View>
    )
  }

  return <Screen isScrollable header={<Header title='Game' leading='menu' hasSyncBanner={false} />}><QueryBoundary query={query}>{renderOverview}</QueryBoundary></Screen>
}

const createStyles = ({ spacing }) => ({
  cards: { gap: spacing.md, paddingTop: spacing.sm },
  challenge: { paddingVertical: spacing.md }
})
