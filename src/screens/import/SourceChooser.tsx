import { countUndoableDays, IMPORT_SOURCES, type ImportSource } from '@fernday/domain';
import { commonStrings, importStrings } from '@fernday/strings';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/device/useClock';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useImportRecord } from '@/hooks/import/useImportRecord';
import { useJoinDate } from '@/hooks/journal/useJoinDate';
import type { PickerKind } from '@/lib/import/importTypes';

import { HelpSheet } from './HelpSheet';
import { SceneFan } from './SceneFan';
import { UndoNotice } from './UndoNotice';

const SOURCE_ICONS: Record<ImportSource, LucideIcon> = {
  photos: Images,
  'day-one': BookOpen,
  bereal: SwitchCamera,
  fernday: Archive,
};

interface SourceChooserProps {
  refusal: ReactNode;
  onChoose(pickerKind: PickerKind): void;
}

export function SourceChooser({ refusal, onChoose }: SourceChooserProps): ReactNode {
  const joinDate = useJoinDate();
  const isOnline = useIsOnline();
  const { record = null } = useImportRecord();
  const undoableDayCount = countUndoableDays(record, useNow());
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const hasNotice = Boolean(refusal) || undoableDayCount > 0 || !isOnline;
  return (
    <StackScreen title={importStrings.title}>
      <Text tone="muted" className="-mt-1.5 px-1">
        {importStrings.formatIntroduction(joinDate)}
      </Text>
      {!hasNotice && <SceneFan />}
      {refusal}
      {undoableDayCount > 0 && <UndoNotice dayCount={undoableDayCount} />}
      {!isOnline && (
        <Notice
          icon={CloudOff}
          iconColor="grey"
          title={commonStrings.offline}
          body={importStrings.offlineBody}
        />
      )}
      <Card className="px-4 py-1">
        {IMPORT_SOURCES.map(source => (
          <SourceRow
            key={source}
            source={source}
            onPress={() => onChoose(source === 'photos' ? 'library' : 'archives')}
          />
        ))}
      </Card>
      <Button label={importStrings.help.title} variant="link" onPress={() => setIsHelpOpen(true)} />
      <HelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </StackScreen>
  );
}

function SourceRow({ source, onPress }: { source: ImportSource; onPress(): void }): ReactNode {
  const { title, body } = importStrings.sources[source];
  return (
    <Touchable
      aria-label={`${title}, ${body}`}
      onPress={onPress}
      className="flex-row items-center gap-3.5 py-3"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
        <Icon icon={SOURCE_ICONS[source]} tone="accent" />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}
