import { getErasureTime, toLocalDate } from '@weeklane/domain';
import { useAccountTime } from '../../context/TimeContext';

/** "Saturday 23 January". */
export function useErasureDateText(deletionRequestedAt: string): string {
  const { formatter, timeZone } = useAccountTime();
  return formatter.formatLongDate(toLocalDate(getErasureTime(deletionRequestedAt), timeZone));
}
