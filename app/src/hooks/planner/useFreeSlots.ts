import {
  countRemainingMinutes,
  getInitialBlockMinutes,
  getUpcomingDeadline,
  limitToDeadline,
  listDayAvailabilities,
  listFreeSlots,
  listTaskBlocks,
  type InstantRange,
  type Task,
} from '@weeklane/domain';
import { useState } from 'react';
import { usePlanningCalendar } from './usePlanningCalendar';

const DURATION_PRESET_MINUTES = [30, 60, 120];

interface FreeSlotState {
  /** Null until the calendar has loaded. */
  slots: InstantRange[] | null;
  /** The instant by which every slot ends. Null when the task has no deadline or is overdue. */
  deadline: string | null;
  /** False when no duration would give a slot. */
  hasFreeTime: boolean;
  durationMinutes: number;
  durationOptions: number[];
  selectDuration: (durationMinutes: number) => void;
}

export function useFreeSlots(task: Task): FreeSlotState {
  const { calendar, storedEvents, isLoaded } = usePlanningCalendar();
  const [selectedMinutes, setSelectedMinutes] = useState<number | null>(null);
  const deadline = getUpcomingDeadline(task, calendar.now);
  const weekIntervals = listDayAvailabilities(calendar).flatMap((day) => day.freeIntervals);
  const freeIntervals = limitToDeadline(weekIntervals, deadline);
  const remainingMinutes = countRemainingMinutes(task, listTaskBlocks(storedEvents, task.id), calendar.now);
  const initialMinutes = getInitialBlockMinutes(freeIntervals, remainingMinutes);
  const durationMinutes = selectedMinutes ?? initialMinutes;
  const durationOptions = new Set([...DURATION_PRESET_MINUTES, initialMinutes, durationMinutes]);

  return {
    slots: isLoaded ? listFreeSlots(freeIntervals, durationMinutes) : null,
    deadline,
    hasFreeTime: freeIntervals.length > 0,
    durationMinutes,
    durationOptions: [...durationOptions].sort((left, right) => left - right),
    selectDuration: setSelectedMinutes,
  };
}
