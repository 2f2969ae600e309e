import { commonStrings, settingsStrings } from '@fernday/strings';
import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePreference } from '@/hooks/settings/usePreferences';
import { ACCENTS } from '@/theme/palettes';

import { AccentOption } from './AccentOption';

const strings = settingsStrings.appearance;

export function AppearanceRow(): ReactNode {
  const [selectedAccent, setSelectedAccent] = usePreference('accent');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={Palette}
        iconColor="purple"
        label={strings.title}
        value={strings.accentNames[selectedAccent]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={strings.title} body={strings.hint} onClose={closeSheet}>
        <View role="radiogroup" aria-label={strings.title} className="flex-row gap-2">
          {ACCENTS.map(accent => (
            <AccentOption
              key={accent}
              accent={accent}
              isSelected={accent === selectedAccent}
              onSelect={() => setSelectedAccent(accent)}
            />
          ))}
        </View>
        <Button label={commonStrings.done} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
