import { DEFAULT_VISIBILITIES, type User } from '@fernday/domain';
import { settingsStrings, visibilityNames } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/hooks/app/useSession';
import { useUpdateUser } from '@/hooks/settings/useUpdateUser';

const strings = settingsStrings.defaultVisibility;

export function DefaultVisibilityRow(): ReactNode {
  const { defaultVisibility } = useUser();
  const updateUser = useUpdateUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectVisibility(visibility: User['defaultVisibility']): void {
    updateUser({ kind: 'settings', settings: { defaultVisibility: visibility } });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={VISIBILITY_ICONS[defaultVisibility]}
        iconColor="green"
        label={strings.row}
        value={visibilityNames[defaultVisibility]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={strings.title}
        body={strings.hint}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup" aria-label={strings.title} className="gap-2">
          {DEFAULT_VISIBILITIES.map(visibility => (
            <RadioCard
              key={visibility}
              label={visibilityNames[visibility]}
              description={strings.descriptions[visibility]}
              leading={<Icon icon={VISIBILITY_ICONS[visibility]} tone="accent" />}
              isSelected={visibility === defaultVisibility}
              onSelect={() => selectVisibility(visibility)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
