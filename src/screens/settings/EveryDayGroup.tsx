import { commonStrings, settingsStrings } from '@fernday/strings';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/ListRow';

import { AppearanceRow } from './AppearanceRow';
import { LocationRow } from './LocationRow';
import { ReminderTimeRow } from './ReminderTimeRow';
import { useReminderSetting } from './useReminderSetting';
import { WidgetRow } from './WidgetRow';

const strings = settingsStrings.reminder;

export function EveryDayGroup(): ReactNode {
  const reminder = useReminderSetting();
  return (
    <ListGroup title={settingsStrings.groups.everyDay}>
      <SwitchRow
        icon={Bell}
        iconColor="orange"
        label={strings.toggle}
        isOn={reminder.activeTime !== null}
        onChange={reminder.setEnabled}
      />
      {reminder.activeTime !== null && (
        <ReminderTimeRow time={reminder.activeTime} onChange={reminder.setTime} />
      )}
      {reminder.isPermissionDenied && (
        <InfoRow icon={BellOff} title={strings.deniedTitle} body={strings.deniedBody}>
          <Button
            label={commonStrings.openSystemSettings}
            variant="tinted"
            size="small"
            className="mt-2 self-start"
            onPress={reminder.openSystemSettings}
          />
        </InfoRow>
      )}
      <LocationRow />
      <WidgetRow />
      <AppearanceRow />
    </ListGroup>
  );
}
