import { useNavigation } from '@react-navigation/native';
import type { EventOccurrence } from '@weeklane/domain';

export function useOpenEventEditor(): (occurrence: EventOccurrence) => void {
  const navigation = useNavigation();
  return ({ id, originalStart }) => navigation.navigate('EventEditor', { eventId: id, originalStart });
}
