import { historyStrings, recapStrings } from '@fernday/strings';
import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COMPACT_FONT_SCALE } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import { useMountedTiles } from '@/hooks/recap/useMountedTiles';
import { usePosterImageLoader } from '@/hooks/recap/usePosterImageLoader';
import { useRecap } from '@/hooks/recap/useRecap';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { getRecapPeriod, RECAP_UNITS } from '@/lib/recap/recapPeriod';

import { AppearancePicker } from './AppearancePicker';
import { ChooseDaysRow } from './ChooseDaysRow';
import { Poster } from './Poster';
import { PosterPlaceholder } from './PosterPlaceholder';
import { PosterPreview } from './PosterPreview';
import { RecapNotice } from './RecapNotice';
import { RecapStepper } from './RecapStepper';
import { SharePosterButton } from './SharePosterButton';

const UNIT_SEGMENTS = RECAP_UNITS.map(value => ({ value, label: recapStrings.units[value] }));

/** The screen width that the title and the unit control need side by side, at font scale 1. */
const MIN_WIDTH_FOR_HEADER_CONTROL = 300;

export function RecapScreen({ navigation, route }: RootScreenProps<'Recap'>): ReactNode {
  const { recapChoicesStore } = useSession();
  const choices = useStore(recapChoicesStore);
  const firstWeekday = useFirstWeekday();
  const hasHeaderSpace = useHasHeaderSpace();
  const posterRef = useRef<View>(null);
  const [unit, setUnit] = useState(route.params.unit);
  const [localDate, setLocalDate] = useState(route.params.localDate);
  const period = getRecapPeriod(unit, localDate, firstWeekday);
  const isRestored = useIsDateRestored(period.startDate);
  const { recap, candidates } = useRecap(period, choices.daySelection);
  const { imageLoader, isFetching, retryDownloads } = usePosterImageLoader(recap);
  const { mountedDates, isComplete } = useMountedTiles(recap);
  const emptyReason = candidates.length === 0 ? 'empty' : 'excluded';
  const unitControl = (
    <SegmentedControl
      label={recapStrings.unitLabel}
      segments={UNIT_SEGMENTS}
      value={unit}
      onChange={setUnit}
    />
  );

  return (
    <StackScreen
      title={recapStrings.title}
      headerTrailing={hasHeaderSpace && <View className="-mr-1 w-[62%]">{unitControl}</View>}
      footer={
        <ListGroup>
          <ChooseDaysRow
            recap={recap}
            isDisabled={candidates.length === 0}
            onPress={() => navigation.navigate('RecapDays', { unit, localDate })}
          />
          <SwitchRow
            label={recapStrings.showMoods}
            isOn={choices.showsMoods}
            onChange={showsMoods => recapChoicesStore.setState({ showsMoods })}
          />
        </ListGroup>
      }
      action={
        <SharePosterButton
          period={period}
          shape={choices.shape}
          posterRef={posterRef}
          isDisabled={!isComplete}
          imageLoader={imageLoader}
        />
      }
    >
      <View className="grow gap-3">
        {!hasHeaderSpace && unitControl}
        {!isRestored && <RestoreNotice body={historyStrings.restoreNotice.recap} />}
        <RecapNotice imageLoader={imageLoader} isRetrying={isFetching} onRetry={retryDownloads} />
        <RecapStepper period={period} onSelect={setLocalDate}>
          {!isRestored || recap?.entries.length === 0 ? (
            <PosterPlaceholder period={period} reason={isRestored ? emptyReason : 'unrestored'} />
          ) : (
            <PosterPreview shape={choices.shape}>
              {recap && (
                <Poster
                  ref={posterRef}
                  recap={recap}
                  appearance={choices}
                  mountedDates={mountedDates}
                  imageLoader={imageLoader}
                />
              )}
            </PosterPreview>
          )}
        </RecapStepper>
        <AppearancePicker appearance={choices} onChange={recapChoicesStore.setState} />
      </View>
    </StackScreen>
  );
}

/** Returns false while the offline badge or large text takes the space beside the title. */
function useHasHeaderSpace(): boolean {
  const isOnline = useIsOnline();
  const { width } = useSafeAreaFrame();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  return isOnline && width >= MIN_WIDTH_FOR_HEADER_CONTROL * fontScale;
}
