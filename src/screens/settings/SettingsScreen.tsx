import {
  blockedPeopleStrings,
  deleteAccountStrings,
  exportStrings,
  hiddenDaysStrings,
  settingsStrings,
} from '@fernday/strings';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useOwnerAuthentication } from '@/hooks/account/useOwnerAuthentication';
import { useUser } from '@/hooks/app/useSession';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { AboutGroup } from './AboutGroup';
import { AccountGroup } from './AccountGroup';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { EveryDayGroup } from './EveryDayGroup';
import { ImportRow } from './ImportRow';
import { LockGroup } from './LockGroup';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

function formatRowCount(items: readonly unknown[]): string | undefined {
  return items.length > 0 ? String(items.length) : undefined;
}

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { hiddenDates, blockedUserIds } = useUser();
  const runAsOwner = useOwnerAuthentication();
  return (
    <StackScreen title={settingsStrings.title} dismissKind="close">
      <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
      <EveryDayGroup />
      <ListGroup title={settingsStrings.groups.privacy}>
        <DefaultVisibilityRow />
        <ListRow
          icon={EyeOff}
          iconColor="blue"
          label={hiddenDaysStrings.title}
          value={formatRowCount(hiddenDates)}
          onPress={() => navigation.navigate('HiddenDays')}
        />
        <ListRow
          icon={Ban}
          label={blockedPeopleStrings.title}
          value={formatRowCount(blockedUserIds)}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </ListGroup>
      <DeferredMount>
        <LockGroup />
        <AccountGroup />
        <ListGroup title={settingsStrings.groups.data}>
          <ImportRow />
          <ListRow
            icon={Download}
            iconColor="green"
            label={exportStrings.row}
            onPress={() => runAsOwner('export', () => navigation.navigate('Export'))}
          />
          <SignOutRow />
          <ListRow
            icon={Trash}
            iconColor="red"
            label={deleteAccountStrings.title}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <AboutGroup />
      </DeferredMount>
    </StackScreen>
  );
}
