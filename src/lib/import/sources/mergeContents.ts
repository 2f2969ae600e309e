import { differenceBy } from 'es-toolkit/array/differenceBy';

import { createSourceDay, getMediaIdentity, getSkipIdentity } from './sourceDay';
import type { SourceContents, SourceDay } from './sourceTypes';

function mergeDays(first: SourceDay, second: SourceDay): SourceDay {
  const identities = first.candidates.map(getMediaIdentity);
  if (second.candidates.every(candidate => identities.includes(getMediaIdentity(candidate)))) {
    return first;
  }
  const candidates = first.candidates.concat(second.candidates);
  return createSourceDay(first.localDate, candidates, candidates);
}

/** Adds files that were picked later. The candidates of `first` keep their indexes. */
export function mergeContents(first: SourceContents, second: SourceContents): SourceContents {
  const skippedEntries = first.skippedEntries.concat(
    differenceBy(second.skippedEntries, first.skippedEntries, getSkipIdentity),
  );
  const daysByDate = new Map(first.days.map(day => [day.localDate, day]));
  for (const day of second.days) {
    const earlierDay = daysByDate.get(day.localDate);
    daysByDate.set(day.localDate, earlierDay ? mergeDays(earlierDay, day) : day);
  }
  for (const { localDate, text } of skippedEntries) {
    const day = localDate && daysByDate.get(localDate);
    if (day && text) {
      daysByDate.set(day.localDate, createSourceDay(day.localDate, day.candidates, [text]));
    }
  }
  return {
    days: [...daysByDate.values()].sort((left, right) =>
      left.localDate < right.localDate ? -1 : 1,
    ),
    skippedEntries: skippedEntries.filter(
      ({ localDate, reason }) => !(reason === 'no-media' && localDate && daysByDate.has(localDate)),
    ),
  };
}
