import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { FlatList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { SharingProgress } from '../../components/sharing/SharingProgress.js'
import { Button, Header, Screen, Text } from '../../components/ui/index.js'
import { TIERS } from '../../domain/tiers.js'
import { useAccountState } from '../../hooks/index.js'
import { useCollection } from '../../hooks/useCollections.js'
import { useStyles } from '../../theme/index.js'
import { InviteSheet } from './components/InviteSheet.js'
import { MemberRow } from './components/MemberRow.js'
import { VerificationSheet } from './components/VerificationSheet.js'

export default function Members () {
  const { id } = useLocalSearchParams()
  const collection = useCollection(id)
  return <Screen header={<Header title='Members' />}>{collection ? <MemberList collection={collection} /> : <NoAccess />}</Screen>
}

function MemberList ({ collection }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { user } = useAccountState()
  const [isInviting, setIsInviting] = useState(false)
  const [verification, setVerification] = useState({ member: null, isOpen: false })
  const isOwner = collection.role === 'owner' && !collection.isDirect
  const { name: planName, maxMemberCount } = TIERS[user.tier]

  const header = (
    <View style={styles.header}>
      <Text role='heading' variant='title'>{collection.isDirect ? 'Just the two of you' : collection.details.name}</Text>
      <Text variant='secondary'>
        {isOwner && collection.kind !== 'chat' ? `${collection.members.length} of ${maxMemberCount} members on your ${planName} plan. ` : ''}Only these people can read it. Kinleaf can’t.
      </Text>
      <SharingProgress collectionId={collection.id} />
    </View>
  )

  return (
    <>
      <FlatList
        data={collection.members}
        renderItem={({ item }) => <MemberRow collection={collection} member={item} onVerify={() => setVerification({ member: item, isOpen: true })} />}
        ListHeaderComponent={header}
      />
      {isOwner && <Button icon='person-add-outline' label='Invite someone' onPress={() => setIsInviting(true)} style={styles.inviteButton} />}
      <View style={{ height: insets.bottom }} />
      <InviteSheet collection={collection} isOpen={isInviting} onClose={() => setIsInviting(false)} />
      <VerificationSheet collection={collection} {...verification} onClose={() => setVerification({ ...verification, isOpen: false })} />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  inviteButton: { margin: spacing.gutter }
})
