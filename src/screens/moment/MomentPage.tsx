import type { Moment } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullBleedScrollView } from '@/components/layout/FullBleedScrollView';
import { StatusCapsules } from '@/components/moment/StatusCapsules';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import type { SyncStatus } from '@/lib/journal/journalTypes';

import { MomentFrame } from './MomentFrame';
import { type PanelKind, useMediaHeight } from './useMediaHeight';

interface MomentPageProps {
  moment: Moment;
  syncStatus?: SyncStatus;
  isCurrent: boolean;
  panelKind: PanelKind;
  children: ReactNode;
}

/** The media with its overlays, above a panel of details. */
export function MomentPage({
  moment,
  syncStatus,
  isCurrent,
  panelKind,
  children,
}: MomentPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const height = useMediaHeight(panelKind);
  return (
    <FullBleedScrollView>
      <MomentFrame
        moment={moment}
        isCurrent={isCurrent}
        isEditable={panelKind === 'editor'}
        status={<StatusCapsules moment={moment} syncStatus={syncStatus} />}
        className="rounded-b-media"
        style={{ height, paddingTop: insets.top }}
      />
      <View className="gap-3 px-5 pt-4" style={{ paddingBottom: contentPadding }}>
        {children}
      </View>
    </FullBleedScrollView>
  );
}
