import { tabStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/profile/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/hooks/app/useSession';

import { BottomFade } from './BottomFade';
import { ScreenHeader } from './ScreenHeader';

interface TabHeaderProps {
  title: string;
  overline: string;
  /** An icon button, shown before the avatar. */
  headerAction?: ReactNode;
}

interface TabScreenFrameProps {
  /** Scrolling content clears the tab bar with `useBottomBar().contentPadding`. */
  children: ReactNode;
}

export function TabScreen({
  children,
  ...headerProps
}: TabHeaderProps & TabScreenFrameProps): ReactNode {
  return (
    <TabScreenFrame>
      <TabHeader {...headerProps} />
      {children}
    </TabScreenFrame>
  );
}

/** A `TabScreen` for a tab that positions its own `TabHeader`. */
export function TabScreenFrame({ children }: TabScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
      <BottomFade />
    </View>
  );
}

export function TabHeader({ title, overline, headerAction }: TabHeaderProps): ReactNode {
  return (
    <ScreenHeader
      title={title}
      overline={overline}
      isSingleLine
      trailing={
        <View className="flex-row">
          {headerAction}
          <SettingsButton />
        </View>
      }
    />
  );
}

function SettingsButton(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Touchable
      aria-label={tabStrings.settings}
      onPress={() => navigation.navigate('Settings')}
      className="-mr-0.5 h-11 w-11 items-center justify-center"
    >
      <Avatar profile={user} size={40} />
    </Touchable>
  );
}
