import { IMPORT_SOURCES, type ImportSource, type LocalDate } from '@fernday/domain';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ImportReview } from '@/lib/import/importTypes';
import type { Candidate, SkipReason, SourceDay } from '@/lib/import/sources/sourceTypes';

/** In the order of display: what changes, then what is left out. */
const SUMMARY_KINDS = [
  'several-photos',
  'shortened-note',
  'omitted-text',
  'still',
  'bereal-selfie',
  'fernday-sharing',
  'skipped',
  'no-media',
  'media-missing',
  'unreadable',
  'undated',
  'too-early',
  'not-before-joining',
  'has-moment',
] as const;
export type SummaryKind = (typeof SUMMARY_KINDS)[number];

/** The summary counts files for these reasons, and days for every other `SkipReason`. */
const FILE_REASONS: SkipReason[] = ['media-missing', 'unreadable', 'undated'];

/** A day, or a file when it has a `path`. */
export interface SummaryItem {
  localDate: LocalDate | null;
  path?: string;
}

export interface SummaryLine {
  kind: SummaryKind;
  /** Never empty. */
  items: SummaryItem[];
}

export interface ReviewSummary {
  /** The number of days that the import would save. */
  includedDayCount: number;
  lines: SummaryLine[];
}

/** Returns the candidate that `day` would be saved with, or undefined when it is skipped. */
export function getChosenCandidate(
  { localDate, candidates }: SourceDay,
  choices: ImportReview['choices'],
): Candidate | undefined {
  const candidateIndex = choices[localDate];
  return candidateIndex === null ? undefined : candidates[candidateIndex ?? 0];
}

/** Returns what the import changes about `day`, given the user's `choices`. */
export function listDayChanges(day: SourceDay, choices: ImportReview['choices']): SummaryKind[] {
  const candidate = getChosenCandidate(day, choices);
  if (!candidate) {
    return ['skipped'];
  }
  const kinds: (SummaryKind | false)[] = [
    day.candidates.length > 1 && 'several-photos',
    candidate.isNoteShortened && 'shortened-note',
    candidate.hasOmittedText && 'omitted-text',
    (candidate.replacesLongClip || candidate.fileType !== candidate.mediaType) && 'still',
    candidate.source === 'bereal' && 'bereal-selfie',
    candidate.source === 'fernday' && 'fernday-sharing',
  ];
  return kinds.filter(kind => kind !== false);
}

/** Returns everything that importing `review` would change or leave out. */
export function summarizeReview({ days, choices, skippedEntries }: ImportReview): ReviewSummary {
  const changedDays = days.flatMap(day =>
    listDayChanges(day, choices).map(kind => ({ kind, localDate: day.localDate })),
  );
  const skippedFiles = skippedEntries
    .filter(({ reason }) => FILE_REASONS.includes(reason))
    .map(({ reason, localDate, path }) => ({ kind: reason, localDate, path }));
  const skippedDays = skippedEntries
    .filter(({ reason }) => !FILE_REASONS.includes(reason))
    .map(({ reason, localDate }) => ({ kind: reason, localDate }));

  const itemsByKind: Partial<Record<SummaryKind, SummaryItem[]>> = groupBy(
    [
      ...changedDays,
      ...skippedFiles,
      ...uniqBy(skippedDays, ({ kind, localDate }) => `${kind}/${localDate}`),
    ],
    (item): SummaryKind => item.kind,
  );
  return {
    includedDayCount: days.length - (itemsByKind.skipped?.length ?? 0),
    lines: SUMMARY_KINDS.map(kind => ({ kind, items: itemsByKind[kind] ?? [] })).filter(
      line => line.items.length > 0,
    ),
  };
}

export function listSources(days: readonly SourceDay[]): ImportSource[] {
  const sources = new Set(days.flatMap(day => day.candidates.map(({ source }) => source)));
  return IMPORT_SOURCES.filter(source => sources.has(source));
}
