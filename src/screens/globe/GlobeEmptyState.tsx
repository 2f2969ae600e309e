import { globeStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Earth from 'lucide-react-native/icons/earth';
import type { ReactNode } from 'react';

import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function GlobeEmptyState(): ReactNode {
  const navigation = useNavigation();
  const { title, body, action } = globeStrings.empty;
  return (
    <EmptyState
      art={<BadgedCharacterArt character="penguin" icon={Earth} />}
      title={title}
      body={body}
    >
      <Button
        label={action}
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
      />
    </EmptyState>
  );
}
