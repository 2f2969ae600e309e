import { formatLocalDate, historyStrings, mediaTypeNames } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { MoodArt } from '@/components/ui/Artwork';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { type EntryNames, getEntryPlaceName } from '@/lib/search/searchEntries';
import { markMatches } from '@/lib/search/textMatching';

import { EntryCard } from './EntryCard';

interface SearchResultProps {
  entry: JournalEntry;
  names: EntryNames;
  query: string;
}

/** Returns what a search can match besides the note and date, such as "Video · Home · With Jo". */
function formatDetails(entry: JournalEntry, names: EntryNames): string {
  const people = compact(entry.taggedUserIds.map(userId => names.personNames.get(userId)));
  return compact([
    entry.mediaType === 'video' && upperFirst(mediaTypeNames.video),
    getEntryPlaceName(entry, names),
    people.length > 0 && historyStrings.search.formatPeople(people),
  ]).join(' · ');
}

/** Shows the whole note, so that a match near its end is visible. */
export function SearchResult({ entry, names, query }: SearchResultProps): ReactNode {
  const details = formatDetails(entry, names);
  return (
    <EntryCard entry={entry} className="flex-row items-center gap-3 pr-3.5">
      <View className="h-[72px] w-14 self-start overflow-hidden rounded-button bg-muted">
        <MediaImage media={entry} />
      </View>
      <View className="flex-1 gap-0.5 py-1">
        <View className="flex-row items-center gap-2">
          <Text variant="caption" weight="semibold" tone="muted" className="flex-1">
            {formatLocalDate(entry.localDate, 'weekdayDayMonth')}
          </Text>
          {entry.mood && <MoodArt mood={entry.mood} size={24} />}
        </View>
        {entry.note !== null && <HighlightedNote note={entry.note} query={query} />}
        {details !== '' && (
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        )}
      </View>
    </EntryCard>
  );
}

function HighlightedNote({ note, query }: { note: string; query: string }): ReactNode {
  return (
    <Text>
      {markMatches(note, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} weight="semibold" tone="accent" className="bg-accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function SearchResultsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-3.5 pt-3">
      <View className="h-[90px] rounded-3xl bg-muted" />
      <View className="h-[90px] rounded-3xl bg-muted" />
      <View className="h-[90px] rounded-3xl bg-muted" />
    </Skeleton>
  );
}
