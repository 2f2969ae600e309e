import { recapStrings } from '@fernday/strings';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import { usePosterImageLoader } from '@/hooks/recap/usePosterImageLoader';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { getRecapPeriod, RECAP_UNITS } from '@/lib/recap/recapPeriod';

import { PosterPreview, UnrestoredPoster } from './PosterPreview';
import { RecapNotice } from './RecapNotice';
import { RecapStepper } from './RecapStepper';
import { SharePosterButton } from './SharePosterButton';
import { useRecap } from './useRecap';

const UNIT_SEGMENTS = RECAP_UNITS.map(value => ({ value, label: recapStrings.units[value] }));

export function RecapScreen({ route }: RootScreenProps<'Recap'>): ReactNode {
  const firstWeekday = useFirstWeekday();
  const posterRef = useRef<View>(null);
  const [unit, setUnit] = useState(route.params.unit);
  const [selectedDate, setSelectedDate] = useState(route.params.localDate);
  const [includesPrivate, setIncludesPrivate] = useState(true);
  const period = getRecapPeriod(unit, selectedDate, firstWeekday);
  const isRestored = useIsDateRestored(period.startDate);
  const recap = useRecap(period, includesPrivate);
  const { imageLoader, isFetching, retryDownloads } = usePosterImageLoader(recap);

  return (
    <StackScreen
      title={recapStrings.title}
      overline={recapStrings.overline}
      action={<SharePosterButton period={period} posterRef={posterRef} imageLoader={imageLoader} />}
    >
      <View className="gap-1">
        <SegmentedControl
          label={recapStrings.unitLabel}
          segments={UNIT_SEGMENTS}
          value={unit}
          onChange={setUnit}
        />
        <RecapStepper period={period} selectedDate={selectedDate} onSelect={setSelectedDate} />
        <RecapNotice imageLoader={imageLoader} isRetrying={isFetching} onRetry={retryDownloads} />
        {isRestored ? (
          <PosterPreview recap={recap} posterRef={posterRef} imageLoader={imageLoader} />
        ) : (
          <UnrestoredPoster />
        )}
      </View>
      <ListGroup>
        <SwitchRow
          label={recapStrings.includePrivate}
          isOn={includesPrivate}
          onChange={setIncludesPrivate}
        />
      </ListGroup>
    </StackScreen>
  );
}
