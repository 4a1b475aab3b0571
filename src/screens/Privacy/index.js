import { FactList } from '../../components/FactList.js'
import { Header, Screen, SectionHeader, Text } from '../../components/ui/index.js'

const PRIVATE_FACTS = [
  { icon: 'lock-closed-outline', title: 'What you write and record', text: 'Names, dates, stories, notes, photos and messages are locked on your phone before they are sent. Only you, and the people you invite, have the key.' },
  { icon: 'search', title: 'What you search for', text: 'Search and reminders work on your phone. Nothing about them is sent to us.' },
  { icon: 'key-outline', title: 'Your passphrase', text: 'We never receive it, so we can’t reset it, and we can’t open your album for anyone.' }
].map((fact) => ({ ...fact, tone: 'secondary' }))

const VISIBLE_FACTS = [
  { icon: 'mail-outline', title: 'Your account', text: 'Your e-mail address, your name, your plan, the names of your devices, and when and from where they connect.' },
  { icon: 'people-outline', title: 'Who shares with whom', text: 'Who is in each collection or chat, how much is stored and when it changed, game scores, and the shape of a tree without its names.' },
  { icon: 'scan-outline', title: 'A picture, if you agree', text: 'To find faces or read a chart, we look at an unlocked copy for a moment and keep nothing. You can turn this off in Settings.' }
]

export default function Privacy () {
  return (
    <Screen isScrollable header={<Header title='Privacy' />}>
      <Text role='heading' variant='display'>Your album is yours</Text>
      <Text color='textSecondary'>Kinleaf has no adverts and no trackers. You can export or delete everything in Settings.</Text>
      <SectionHeader title='What we can’t see' />
      <FactList facts={PRIVATE_FACTS} />
      <SectionHeader title='What we can see' />
      <FactList facts={VISIBLE_FACTS} />
    </Screen>
  )
}
