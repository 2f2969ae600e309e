import { profileStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { useSessionManager } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';

/** Shown between the first sign-in on a phone and the arrival of the user's document. */
export function ProfileLoadingScreen(): ReactNode {
  const { signOut } = useSessionManager();
  const isOnline = useIsOnline();
  return (
    <View className="flex-1 items-center justify-center gap-5 px-8">
      <Wordmark />
      {isOnline && <Spinner />}
      <Text tone="muted" className="text-center">
        {isOnline ? profileStrings.loading : profileStrings.loadingOffline}
      </Text>
      <BottomBar className="justify-center">
        <Button
          label={profileStrings.switchAccount}
          variant="plain"
          size="small"
          onPress={signOut}
          className="shrink"
        />
      </BottomBar>
    </View>
  );
}
