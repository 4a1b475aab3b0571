import { useQuery } from '@tanstack/react-query'
import { Button, Card, Header, ListRow, QueryBoundary, Screen, Text, showToast } from '../../components/ui/index.js'
import { getLocalDate } from '../../domain/dates/calendarDate.js'
import { formatRecentDate } from '../../domain/dates/formatDate.js'
import { useAction, useConfirm, useLibrary, useToday } from '../../hooks/index.js'
import { useTheme } from '../../theme/index.js'

export default function Devices () {
  const { spacing } = useTheme()
  const { api } = useLibrary()
  const confirm = useConfirm()
  const today = useToday()
  // This list is on the server, so it is loaded again each time the screen opens.
  const query = useQuery({ queryKey: ['sessions'], queryFn: api.account.listSessions, gcTime: 0 })

  const signOutDevice = useAction(async ({ id, deviceName }) => {
    const message = 'It stops syncing at once. What is already on it stays there, protected only by that phone’s own lock.'
    if (!await confirm({ title: `Sign out ${deviceName}?`, message, confirmLabel: 'Sign out', isDestructive: true })) return
    await api.account.endSession(id)
    await query.refetch()
    showToast(`${deviceName} was signed out`)
  })

  const renderSession = (session) => (
    <ListRow
      key={session.id}
      icon='phone-portrait-outline'
      tone={session.isCurrent ? 'secondary' : 'primary'}
      title={session.deviceName}
      subtitle={session.isCurrent ? 'This device' : `Last used: ${formatRecentDate(getLocalDate(new Date(session.lastUsedAt)), today)}`}
      trailing={!session.isCurrent && <Button variant='text' isCompact label='Sign out' aria-label={`Sign out ${session.deviceName}`} onPress={() => signOutDevice.run(session)} />}
    />
  )

  return (
    <Screen isScrollable header={<Header title='Your devices' />} contentStyle={{ gap: spacing.lg }}>
      <Text color='textSecondary'>These are signed in to your account. Sign out any that you’ve lost or don’t recognise.</Text>
      <QueryBoundary query={query}>{({ sessions }) => <Card isPadded={false}>{sessions.map(renderSession)}</Card>}</QueryBoundary>
    </Screen>
  )
}
