import { useState, type ReactElement } from 'react';
import { useAccountTime } from '../../context/TimeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { ListRow } from '../rows/ListRow';
import { WorkingHoursSheet } from './WorkingHoursSheet';
import { describeWorkingHours } from './workingHoursText';

export function WorkingHoursRow(): ReactElement {
  const { formatter } = useAccountTime();
  const { workingHours } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="briefcase-clock-outline"
        label="Working hours"
        detail={describeWorkingHours(workingHours, formatter)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WorkingHoursSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
