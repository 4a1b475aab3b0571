import { Button, Card, Sheet, Skeleton, Text } from '../../../components/ui/index.js'
import { getMemberName } from '../../../domain/sharing/sharingText.js'
import { useAction, useLibrary, useLibraryQuery } from '../../../hooks/index.js'

export function VerificationSheet ({ collection, member, isOpen, onClose }) {
  return <Sheet isOpen={isOpen} onClose={onClose} title='Security code'>{member && <VerificationCode collection={collection} member={member} onClose={onClose} />}</Sheet>
}

function VerificationCode ({ collection, member, onClose }) {
  const { members } = useLibrary()
  const { data: groups } = useLibraryQuery({ key: ['verificationCode', member.publicKey], topics: [], load: () => members.getVerificationCode(member) })
  const hasKeyChanged = (member.role === 'owner' ? collection : member).problem === 'public_key_changed'
  const trustKey = useAction(async () => {
    await members.trustPublicKey(member)
    onClose()
  })
  return (
    <>
      <Text color='textSecondary'>
        Ask {getMemberName(member)} to open your name on this screen, in person or on a call. If you both see the same numbers, nobody can be reading along.
      </Text>
      <Card tone='secondary'>
        {groups ? <Text variant='title' color='secondary' align='center'>{groups.slice(0, 3).join('  ')}{'\n'}{groups.slice(3).join('  ')}</Text> : <Skeleton height={60} />}
      </Card>
      {hasKeyChanged && <Button label='The numbers match' isLoading={trustKey.isPending} onPress={trustKey.run} />}
      <Button variant='secondary' label={hasKeyChanged ? 'Not now' : 'Done'} onPress={onClose} />
    </>
  )
}
