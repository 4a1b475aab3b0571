import { useState } from 'react'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Header, Icon, ListRow, Screen, Text } from '../../components/ui/index.js'
import { useTheme } from '../../theme/index.js'
import LICENCES from './licences.json'

export default function Licences () {
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const [openName, setOpenName] = useState(null)

  function renderLicence ({ item: { name, licence, text } }) {
    const isOpen = name === openName
    const arrow = <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color='textSecondary' />
    return (
      <>
        <ListRow title={name} subtitle={licence} trailing={arrow} aria-expanded={isOpen} onPress={() => setOpenName(isOpen ? null : name)} />
        {isOpen && <Text variant='secondary' style={{ padding: spacing.gutter }}>{text}</Text>}
      </>
    )
  }

  return (
    <Screen header={<Header title='Licences' />}>
      <FlatList
        data={LICENCES}
        extraData={openName}
        keyExtractor={({ name }) => name}
        renderItem={renderLicence}
        ListHeaderComponent={<Text color='textSecondary' style={{ padding: spacing.gutter }}>Kinleaf is built with these open-source libraries and fonts.</Text>}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  )
}
