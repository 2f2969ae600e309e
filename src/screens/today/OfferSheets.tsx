import { DEFAULT_REMINDER_TIME } from '@fernday/domain';
import { commonStrings, formatLocalTime, offerStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LocationSheet } from '@/components/offers/LocationSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { useIs24HourClock } from '@/hooks/device/useLocale';
import { usePermission } from '@/hooks/device/usePermission';
import { usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToast } from '@/hooks/ui/useToast';

export interface OfferSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** Asks for the location permission, and then gives today's moment a place if it has none. */
export function PlaceOfferSheet(props: OfferSheetProps): ReactNode {
  const { journal } = useSession();
  const today = useToday();
  const { attachCurrentPlace } = usePlaceAttachment();

  function attachMissingPlace(): void {
    if (journal.getEntry(today)?.place === null) {
      attachCurrentPlace(today);
    }
  }

  return <LocationSheet {...props} onGranted={attachMissingPlace} />;
}

/** Lets the user choose the reminder's time, and then asks for the notification permission. */
export function ReminderOfferSheet({ isOpen, onClose }: OfferSheetProps): ReactNode {
  const strings = offerStrings.reminder;
  const { TimePicker } = useServices();
  const { reminders, updateUser } = useSession();
  const { reminderTime } = useUser();
  const { colorScheme } = useTheme();
  const { showToast, showErrorToast } = useToast();
  const { requestPermission } = usePermission('notifications');
  const is24Hour = useIs24HourClock();
  const [time, setTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);
  const formattedTime = formatLocalTime(time, is24Hour);

  async function enableReminder(): Promise<void> {
    await updateUser({ kind: 'settings', settings: { reminderTime: time } });
    onClose();
    const isGranted = (await requestPermission()) === 'granted';
    await reminders.updateSchedule();
    showToast(isGranted ? strings.formatConfirmation(formattedTime) : strings.notGranted);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={strings.sheetTitle}
      body={strings.sheetBody}
      // A drag on the iOS picker's wheel would also move the sheet.
      isSwipeEnabled={false}
      onClose={onClose}
    >
      <TimePicker
        value={time}
        is24Hour={is24Hour}
        colorScheme={colorScheme}
        accessibilityLabel={strings.timeLabel}
        onChange={setTime}
      />
      <View className="gap-1">
        <Button
          label={strings.formatConfirmLabel(formattedTime)}
          onPress={() => enableReminder().catch(showErrorToast)}
        />
        <Button label={commonStrings.notNow} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
