import { formatLocalDate } from '@fernday/strings';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodArt } from '@/components/ui/Artwork';
import type { RecapDay } from '@/lib/recap/buildRecap';

import { PosterText } from './PosterText';

/** Renders the mood of each of `days`, or a dot that is opaque when the day has an entry. */
export function PosterWeekdays({ days }: { days: readonly RecapDay[] }): ReactNode {
  return (
    <View className="-mt-1.5 flex-row rounded-xl bg-white/10 px-1.5 py-1.5">
      {days.map(({ localDate, entry }) => (
        <View key={localDate} className="flex-1 items-center">
          <View className="h-5 justify-center">
            {entry?.mood ? (
              <MoodArt mood={entry.mood} size={20} />
            ) : (
              <View className={clsx('h-2 w-2 rounded-full', entry ? 'bg-white' : 'bg-white/20')} />
            )}
          </View>
          <PosterText variant="micro">{formatLocalDate(localDate, 'shortWeekday')}</PosterText>
        </View>
      ))}
    </View>
  );
}
