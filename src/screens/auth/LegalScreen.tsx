import { legalStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactNode {
  const { appInfo } = useServices();
  const { title, sections } = legalStrings[route.params.documentName];
  return (
    <StackScreen title={title}>
      <ListGroup>
        {sections.map(({ heading, body }) => (
          <View key={heading} className="gap-1 px-1 py-4">
            <Text role="heading" weight="semibold">
              {heading}
            </Text>
            <Text tone="muted">{body}</Text>
          </View>
        ))}
      </ListGroup>
      <Text selectable variant="caption" tone="muted" className="text-center">
        {legalStrings.formatContactLine(appInfo.supportEmail)}
      </Text>
    </StackScreen>
  );
}
