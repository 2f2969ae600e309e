import { commonStrings, formatLocalTime, settingsStrings } from '@fernday/strings';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/app/useServices';
import { useIs24HourClock } from '@/hooks/device/useLocale';
import { useTheme } from '@/hooks/ui/useTheme';

const strings = settingsStrings.reminder;

interface ReminderTimeRowProps {
  time: string;
  onChange(time: string): void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactNode {
  const { TimePicker } = useServices();
  const { colorScheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedTime, setSelectedTime] = useState(time);
  const is24Hour = useIs24HourClock();

  function openSheet(): void {
    setSelectedTime(time);
    setIsSheetOpen(true);
  }

  function saveTime(): void {
    onChange(selectedTime);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        iconColor="blue"
        label={strings.time}
        value={formatLocalTime(time, is24Hour)}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={strings.time}
        body={strings.timeHint}
        // A drag on the iOS picker's wheel would also move the sheet.
        isSwipeEnabled={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <TimePicker
          value={selectedTime}
          is24Hour={is24Hour}
          colorScheme={colorScheme}
          accessibilityLabel={strings.time}
          onChange={setSelectedTime}
        />
        <Button label={commonStrings.save} onPress={saveTime} />
      </Sheet>
    </>
  );
}
