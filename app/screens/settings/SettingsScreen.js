import { Database } from '@tamagui/lucide-icons/icons/Database';
import { Scale } from '@tamagui/lucide-icons/icons/Scale';
import { Trash2 } from '@tamagui/lucide-icons/icons/Trash2';

import { AppLockSwitch } from './AppLockSwitch';
import { PlanSection } from './PlanSection';
import { ReminderSections } from './ReminderSections';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SignOutButton } from '../../components/SignOutButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { NotificationsBanner } from '../reminders/NotificationsBanner';

export function SettingsScreen({ navigation }) {
  return (
    <Screen>
      <SyncBanner />
      <NotificationsBanner />
      <ReminderSections />
      <Section title="Privacy">
        <ListCard>
          <AppLockSwitch />
        </ListCard>
        <ListCard>
          <ListRow
            icon={Database}
            tone="info"
            title="What is stored and where"
            onPress={() => navigation.navigate('StoredData')}
          />
          <ListRow
            icon={Trash2}
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
      <PlanSection />
      <Section title="Disclaimer">
        <Notice
          icon={Scale}
          text="Stayward helps you organise your route. It gives no legal advice, does not replace official sources and is not part of the Home Office. Rules change, so check GOV.UK or ask a regulated adviser before you apply."
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
