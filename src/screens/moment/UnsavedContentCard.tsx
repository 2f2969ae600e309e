import { unsavedContentStrings } from '@fernday/strings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DiscardSheet } from '@/components/notices/DiscardSheet';
import { UnsavedContentView } from '@/components/notices/UnsavedContentView';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import type { DayUnsavedContent, JournalEntry } from '@/lib/journal/journalTypes';
import { formatUnsavedReason } from '@/lib/notices/unsavedContentText';

interface UnsavedContentCardProps {
  content: DayUnsavedContent;
  entry: JournalEntry;
}

export function UnsavedContentCard({ content, entry }: UnsavedContentCardProps): ReactNode {
  const { journal } = useSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <IconBadge icon={CircleAlert} color="orange" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="label">
            {unsavedContentStrings.label}
          </Text>
          <Text variant="caption" tone="muted">
            {formatUnsavedReason(content, entry)}
          </Text>
        </View>
      </View>
      <UnsavedContentView content={content} onDiscard={() => setIsDiscarding(true)} />
      <DiscardSheet
        isOpen={isDiscarding}
        onDiscard={() => journal.discardUnsavedContent(content.localDate, content.id)}
        onClose={() => setIsDiscarding(false)}
      />
    </Card>
  );
}
