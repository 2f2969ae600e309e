import { getCountry, uses24HourClock } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';

import type { LocaleSettings } from '@/platform/locale';

export const locale: LocaleSettings = {
  getFirstWeekday: () => getWeekStartByRegion(getCountry()),
  getRegion: getCountry,
  uses24HourClock,
};
