import { getMomentId, type Moment } from '@fernday/domain';
import { useNavigation } from '@react-navigation/native';

export function useOpenMoment(): (moment: Pick<Moment, 'ownerId' | 'localDate'>) => void {
  const navigation = useNavigation();
  return ({ ownerId, localDate }) =>
    navigation.navigate('MomentDetail', { momentId: getMomentId(ownerId, localDate) });
}
