import type { LocalDate } from '@fernday/domain';
import { useNavigation } from '@react-navigation/native';

/** `localDates` can be in any order, and can include hidden dates and dates without a moment. */
export function useOpenPlay(): (title: string, localDates: readonly LocalDate[]) => void {
  const navigation = useNavigation();
  return (title, localDates) => navigation.navigate('Play', { title, localDates });
}
