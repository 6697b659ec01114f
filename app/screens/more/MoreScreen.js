import { CalendarCheck } from '@tamagui/lucide-icons/icons/CalendarCheck';
import { Crown } from '@tamagui/lucide-icons/icons/Crown';
import { LifeBuoy } from '@tamagui/lucide-icons/icons/LifeBuoy';
import { Route } from '@tamagui/lucide-icons/icons/Route';
import { Settings } from '@tamagui/lucide-icons/icons/Settings';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { describePlan } from '../../domain/premium';
import { selectToday } from '../../store/device/slice';
import { selectProfile } from '../../store/session/slice';
import { BackupRow } from '../backup/BackupRow';
import { CvStudioRow } from '../cv/CvStudioLinks';
import { DocumentsRow } from '../documents/DocumentsRow';
import { FamilyRow } from '../family/FamilyRow';
import { VisaHistoryRow } from '../visas/VisaHistoryRow';

export function MoreScreen({ navigation }) {
  const profile = useSelector(selectProfile);
  const today = useSelector(selectToday);
  return (
    <Screen>
      <ScreenTitle title="More" />
      <SyncBanner />
      <ListCard>
        <ListRow
          icon={Crown}
          title={describePlan(profile, today)}
          subtitle={profile.email}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListCard>
      <ListCard>
        <FamilyRow />
        <DocumentsRow />
        <VisaHistoryRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Route}
          title="Your route"
          subtitle="Correct your visa, dates or goal"
          onPress={() => navigation.navigate('Onboarding')}
        />
        <ListRow
          icon={CalendarCheck}
          title="Eligibility"
          subtitle="Your dates, step by step"
          onPress={() => navigation.navigate('Eligibility')}
        />
      </ListCard>
      <ListCard>
        <CvStudioRow />
        <ListRow
          icon={LifeBuoy}
          tone="info"
          title="Resources"
          subtitle="Official links, guides, solicitors"
          onPress={() => navigation.navigate('Resources')}
        />
        <BackupRow />
        <ListRow
          icon={Settings}
          tone="neutral"
          title="Settings"
          subtitle="Reminders, app lock and signing out"
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
      <Disclaimer />
    </Screen>
  );
}
