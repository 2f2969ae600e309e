import { getMonthKey } from '@fernday/domain';
import { formatLocalDate } from '@fernday/strings';
import { chunk, groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthStart, getYear, listYearMonthKeys } from '@/lib/calendar/calendarDates';
import type { Recap } from '@/lib/recap/buildRecap';
import type { PosterImageLoader } from '@/lib/recap/posterImageLoader';
import { isCollage } from '@/lib/recap/posterLayout';

import { PosterImage } from './PosterImage';
import { PosterText } from './PosterText';
import { TileGrid } from './TileGrid';

const MONTH_ROW_COUNT = 5;

export interface PosterBodyProps {
  recap: Recap;
  imageLoader: PosterImageLoader;
}

export function PosterBody(props: PosterBodyProps): ReactNode {
  const { entries, period } = props.recap;
  if (isCollage(entries.length)) {
    return <CollageLayout {...props} />;
  }
  return period.unit === 'year' ? <YearLayout {...props} /> : <MonthLayout {...props} />;
}

function CollageLayout({ recap, imageLoader }: PosterBodyProps): ReactNode {
  const dateStyle = recap.period.unit === 'week' ? 'shortWeekday' : 'dayShortMonth';
  return (
    <TileGrid gapClassName="gap-1">
      {recap.entries.map(entry => (
        <View key={entry.localDate} className="flex-1 overflow-hidden rounded-xl bg-white/10">
          <PosterImage entry={entry} imageLoader={imageLoader} />
          <View className="absolute bottom-1 left-1 rounded-full bg-black/50 px-1.5 py-px">
            <PosterText variant="micro">{formatLocalDate(entry.localDate, dateStyle)}</PosterText>
          </View>
        </View>
      ))}
    </TileGrid>
  );
}

function MonthLayout({ recap, imageLoader }: PosterBodyProps): ReactNode {
  const columnCount = Math.ceil(recap.days.length / MONTH_ROW_COUNT);
  return (
    <View className="-m-0.5 flex-1">
      {chunk(recap.days, columnCount).map((days, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row">
          {days.map(({ localDate, entry }) => (
            <View key={localDate} className="p-0.5" style={{ width: `${100 / columnCount}%` }}>
              <View className="flex-1 overflow-hidden rounded-lg bg-white/10">
                {entry && <PosterImage entry={entry} imageLoader={imageLoader} />}
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Renders one block per month. A month's entries stretch to fill its block. */
function YearLayout({ recap, imageLoader }: PosterBodyProps): ReactNode {
  const entriesByMonth = groupBy(recap.entries, entry => getMonthKey(entry.localDate));
  return (
    <TileGrid gapClassName="gap-x-1.5 gap-y-1">
      {listYearMonthKeys(getYear(recap.period.startDate)).map(monthKey => (
        <View key={monthKey} className="flex-1 gap-0.5">
          <PosterText variant="micro">
            {formatLocalDate(getMonthStart(monthKey), 'shortMonth')}
          </PosterText>
          <View className="flex-1 overflow-hidden rounded-lg bg-white/10">
            <TileGrid gapClassName="gap-px">
              {(entriesByMonth[monthKey] ?? []).map(entry => (
                <PosterImage key={entry.localDate} entry={entry} imageLoader={imageLoader} />
              ))}
            </TileGrid>
          </View>
        </View>
      ))}
    </TileGrid>
  );
}
