import type { LocalDate } from '@fernday/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { RecordFormat } from '@/lib/storage/storedRecord';

import { POSTER_SHAPES, POSTER_STYLES, type PosterShape, type PosterStyle } from './posterLayout';

export interface DaySelection {
  includesPrivate: boolean;
  /** A date excluded from one poster is excluded from every period that contains it. */
  excludedDates: LocalDate[];
  /** The chosen lead of each period, by `getPeriodKey`. */
  leadDates: Record<string, LocalDate>;
}

export interface PosterAppearance {
  posterStyle: PosterStyle;
  shape: PosterShape;
  showsMoods: boolean;
}

/** What one account has chosen for its posters on this phone. */
export interface RecapChoices extends PosterAppearance {
  daySelection: DaySelection;
}

export const DEFAULT_RECAP_CHOICES: RecapChoices = {
  posterStyle: 'paper',
  shape: 'post',
  showsMoods: false,
  daySelection: { includesPrivate: true, excludedDates: [], leadDates: {} },
};

const CHOICES_FORMAT: RecordFormat<RecapChoices> = {
  schema: z.object({
    posterStyle: z.enum(POSTER_STYLES),
    shape: z.enum(POSTER_SHAPES),
    showsMoods: z.boolean(),
    daySelection: z.object({
      includesPrivate: z.boolean(),
      excludedDates: z.array(z.string()),
      leadDates: z.record(z.string(), z.string()),
    }),
  }),
  migrations: [],
};

export function createRecapChoicesStore(
  services: Pick<Services, 'storage' | 'logger'>,
  userId: string,
): StoreApi<RecapChoices> {
  const key = getAccountStorageKey(userId, 'cache', 'recap-choices');
  const store = createPersistedStore(services, key, CHOICES_FORMAT, DEFAULT_RECAP_CHOICES);
  void store.persist.rehydrate();
  return store;
}
