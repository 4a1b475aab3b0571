import { useRouter } from 'expo-router'
import { PersonAvatar } from '../../../components/people/PersonAvatar.js'
import { Touchable } from '../../../components/ui/index.js'
import { useAccountState } from '../../../hooks/index.js'
import { useSelfPerson } from '../../../hooks/usePeople.js'

export function ProfileButton () {
  const router = useRouter()
  const { user } = useAccountState()
  const { data: selfPerson } = useSelfPerson()
  return (
    <Touchable aria-label='Your account' onPress={() => router.navigate('/settings')}>
      <PersonAvatar person={selfPerson ?? { id: user.id, name: user.displayName }} size={44} />
    </Touchable>
  )
}
