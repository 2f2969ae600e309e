import type { ImportSource, LocalDate } from '@fernday/domain';

import { formatCount } from './common';
import { formatLocalDate } from './dates';

const TITLE = 'Bring in past days';

/** Each name follows the word "from", as in "Imported from your photos". */
export const importSourceNames: Record<ImportSource, string> = {
  photos: 'your photos',
  'day-one': 'Day One',
  bereal: 'BeReal',
  fernday: 'a Fernday export',
};

export function formatDayCount(dayCount: number): string {
  return formatCount(dayCount, 'day');
}

export const importStrings = {
  title: TITLE,
  offer: { title: 'Already have daily photos?', action: TITLE, hint: 'Add past days' },
  formatIntroduction: (joinDate: LocalDate): string =>
    `One photo for each day before you joined, on ${formatLocalDate(joinDate, 'dayMonthYear')}. They arrive as “Only me”.`,
  sources: {
    photos: { title: 'Your photos', body: 'Each goes on the day it was taken' },
    'day-one': { title: 'Day One', body: 'A JSON export, as a ZIP file' },
    bereal: { title: 'BeReal', body: 'The ZIP file of your data' },
    fernday: { title: 'Fernday', body: 'An export from another account' },
  },
  refusalTitle: 'Nothing was added',
  offlineBody:
    'You can choose and check your days now. Bringing them in, or undoing an import, needs a connection.',
  help: {
    title: 'How do I get these files?',
    appLabel: 'App',
    steps: {
      'day-one': [
        'In Day One, open Settings, then Import/Export.',
        'Export as JSON, with your photos included.',
        'Save the ZIP file on this phone, and choose it here.',
      ],
      bereal: [
        'In BeReal, open Settings, then Help, and contact support.',
        'Ask for a copy of your data. The answer can take days or weeks.',
        'Download the ZIP file, not the .gz file, and choose it here.',
      ],
      fernday: [
        'In the other account, open Settings, then Export everything.',
        'Download the export, and save every part on this phone.',
        'Sign in to this account, and choose the ZIP files here.',
      ],
    },
  },
  reading: {
    openingTitle: 'Opening your files',
    title: 'Looking for your days',
    body: 'A large export can take a few minutes. Nothing is saved until you say so.',
  },
} as const;

export const importedMomentStrings = {
  formatSubtitle: (captureTime: string, source: ImportSource): string =>
    `${captureTime} · Imported from ${importSourceNames[source]}`,
  sealing: {
    draft: {
      status: 'Permanent at midnight',
      title: 'Imported today',
      body: 'An imported day can’t be edited. Until midnight you can undo the import, which removes every day you imported today. Then it’s sealed: kept for good.',
    },
    sealed: {
      status: 'Sealed',
      title: 'This day is sealed',
      body: 'An imported day is kept for good from the midnight after it arrives, so it can’t be edited or deleted. You can still choose who sees it, or leave it out of On this day and recaps.',
    },
    friendBody: 'This day was imported from before your friend joined, and can’t be edited.',
  },
  openUndo: 'Go to Undo',
} as const;
