import type { MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/app/useServices';

import { MonthOptions } from './MonthOptions';
import { MonthTitle } from './MonthTitle';

interface MonthPickerProps {
  monthKey: MonthKey;
  onSelect(monthKey: MonthKey): void;
}

/** A title that opens a sheet for jumping to any month of the user's history. */
export function MonthPicker({ monthKey, onSelect }: MonthPickerProps): ReactNode {
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectMonth(selectedKey: MonthKey): void {
    haptics.playEffect('selection');
    setIsOpen(false);
    onSelect(selectedKey);
  }

  return (
    <>
      <Touchable
        accessibilityHint={historyStrings.month.pickerTitle}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1"
      >
        <MonthTitle monthKey={monthKey} />
        <Icon icon={ChevronDown} size={16} tone="muted" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={historyStrings.month.pickerTitle}
        isTitleHidden
      >
        <MonthOptions selectedKey={monthKey} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}
