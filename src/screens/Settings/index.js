import { Header, Screen } from '../../components/ui/index.js'
import { AppearanceSection } from './sections/AppearanceSection.js'
import { DataSection } from './sections/DataSection.js'
import { PicturesSection } from './sections/PicturesSection.js'
import { PlanSection } from './sections/PlanSection.js'
import { ProfileSection } from './sections/ProfileSection.js'
import { RemindersSection } from './sections/RemindersSection.js'
import { SecuritySection } from './sections/SecuritySection.js'
import { SignOutSection } from './sections/SignOutSection.js'
import { SyncSection } from './sections/SyncSection.js'

export default function Settings () {
  return (
    <Screen isScrollable header={<Header leading='menu' title='Settings' />}>
      <ProfileSection />
      <PlanSection />
      <RemindersSection />
      <AppearanceSection />
      <PicturesSection />
      <SyncSection />
      <SecuritySection />
      <DataSection />
      <SignOutSection />
    </Screen>
  )
}
