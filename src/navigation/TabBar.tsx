import { tabStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { Icon } from '@/components/ui/Icon';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { SlidingIndicator } from '@/components/ui/SlidingIndicator';
import { Text } from '@/components/ui/Text';
import { useUnreadActivityCount } from '@/hooks/friends/useUnreadActivityCount';

import { TABS } from './tabs';

const MAX_BADGE_COUNT = 9;

export function TabBar({ selectedIndex }: { selectedIndex: number }): ReactNode {
  const unreadCount = useUnreadActivityCount();
  return (
    <BottomBar>
      <GlassPanel className="h-14 flex-1 p-1">
        <View role="tablist" className="flex-1 flex-row">
          <SlidingIndicator selectedIndex={selectedIndex} itemCount={TABS.length}>
            <View className="flex-1 rounded-full bg-accent" />
          </SlidingIndicator>
          {TABS.map((tab, index) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={index === selectedIndex}
              badgeCount={tab.name === 'Friends' ? unreadCount : 0}
            />
          ))}
        </View>
      </GlassPanel>
    </BottomBar>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  badgeCount: number;
}

/** Like the system tab bar, it keeps its text size and offers the large content viewer instead. */
function TabButton({ tab, isSelected, badgeCount }: TabButtonProps): ReactNode {
  const navigation = useNavigation();
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <SelectionTouchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? tabStrings.formatUnreadLabel(tab.label, badgeCount) : tab.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={() => navigation.navigate('Tabs', { screen: tab.name })}
      className="flex-1 items-center justify-center gap-px"
    >
      <View>
        <Icon icon={tab.icon} size={21} tone={tone} />
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-[18px] h-4 min-w-4 items-center justify-center rounded-full bg-primary px-1">
            <Text variant="micro" tone="onPrimary" maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={1} numberOfLines={1}>
        {tab.label}
      </Text>
    </SelectionTouchable>
  );
}
