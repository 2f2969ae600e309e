import { lockStrings } from '@fernday/strings';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { useOwnerAuthentication } from '@/hooks/account/useOwnerAuthentication';
import { useAppLock } from '@/hooks/app/useAppLock';
import { useDeviceAuthAvailability } from '@/hooks/device/useDeviceAuthAvailability';
import { useToast } from '@/hooks/ui/useToast';
import { LOCK_TIMEOUTS_MINUTES, type LockSettings } from '@/lib/lock/lockSettings';

const strings = lockStrings.settings;

export function LockGroup(): ReactNode {
  const { store, updateSettings } = useAppLock();
  const settings = useStore(store, state => state.settings);
  const availability = useDeviceAuthAvailability();
  const runAsOwner = useOwnerAuthentication();
  const { showErrorToast } = useToast();

  function changeSettings(
    reason: 'enable' | 'disable' | 'change',
    changes: Partial<LockSettings>,
  ): Promise<void> {
    return runAsOwner(reason, () => updateSettings(changes).catch(showErrorToast));
  }

  if (availability !== 'available' && !settings.isEnabled) {
    return (
      <ListGroup title={strings.group}>
        <InfoRow icon={ScanFace} {...strings.unavailable[availability]} />
      </ListGroup>
    );
  }
  return (
    <ListGroup title={strings.group}>
      <SwitchRow
        icon={ScanFace}
        iconColor="green"
        label={strings.toggle}
        isOn={settings.isEnabled}
        onChange={isEnabled => changeSettings(isEnabled ? 'enable' : 'disable', { isEnabled })}
      />
      {settings.isEnabled && (
        <TimeoutRow
          value={settings.timeoutMinutes}
          onChange={timeoutMinutes => changeSettings('change', { timeoutMinutes })}
        />
      )}
      {settings.isEnabled && (
        <SwitchRow
          icon={Images}
          iconColor="blue"
          label={strings.widgetPhotos}
          isOn={settings.allowsWidgetPhotos}
          onChange={allowsWidgetPhotos => changeSettings('change', { allowsWidgetPhotos })}
        />
      )}
    </ListGroup>
  );
}

interface TimeoutRowProps {
  value: LockSettings['timeoutMinutes'];
  onChange(timeoutMinutes: LockSettings['timeoutMinutes']): void;
}

function TimeoutRow({ value, onChange }: TimeoutRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTimeout(timeoutMinutes: LockSettings['timeoutMinutes']): void {
    setIsSheetOpen(false);
    if (timeoutMinutes !== value) {
      onChange(timeoutMinutes);
    }
  }

  return (
    <>
      <ListRow
        icon={Timer}
        iconColor="orange"
        label={strings.timeoutRow}
        value={strings.timeouts[value]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={strings.timeoutTitle}
        body={strings.timeoutHint}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label={strings.timeoutTitle} className="gap-2">
          {LOCK_TIMEOUTS_MINUTES.map(timeoutMinutes => (
            <RadioCard
              key={timeoutMinutes}
              label={strings.timeouts[timeoutMinutes]}
              isSelected={timeoutMinutes === value}
              onSelect={() => selectTimeout(timeoutMinutes)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
