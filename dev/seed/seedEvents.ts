import type { SeedEvent } from './seedTypes';
import type { LoginName } from './testLogins';

const STAND_UP: SeedEvent = {
  title: 'Team stand-up',
  color: 'teal',
  start: [-7, '10:00'],
  durationMinutes: 30,
  recurrenceRule: 'FREQ=WEEKLY',
};

export const SEED_EVENTS: Record<LoginName, SeedEvent[]> = {
  mira: [
    STAND_UP,
    { title: 'Dentist', color: 'pink', start: [0, '15:00'], durationMinutes: 60, reminderMin: 60 },
    { title: 'Lunch with the printer', color: 'green', start: [1, '12:30'], durationMinutes: 60 },
    { title: 'Photo shoot', color: 'violet', start: [1, '13:30', 'workdays'], durationMinutes: 210 },
    { title: 'Launch planning', color: 'blue', start: [2, '09:00', 'workdays'], durationMinutes: 120 },
    { title: 'Portfolio reviews', color: 'gray', start: [4, '13:00', 'workdays'], durationMinutes: 180 },
    {
      title: 'Client A review',
      color: 'violet',
      start: [3, '14:00', 'workdays'],
      durationMinutes: 90,
      notes: 'Bring the logo prints.',
    },
    { title: 'Design meetup', color: 'orange', start: [4, '18:30'], durationMinutes: 120 },
    { title: 'Ada’s birthday', color: 'yellow', start: [5, '00:00'], durationMinutes: null },
    { title: 'Yoga', color: 'green', start: [-3, '07:30'], durationMinutes: 60 },
  ],
  jon: [STAND_UP],
  ada: [STAND_UP],
  teo: [STAND_UP],
  noor: [
    { title: 'Call with Harbour Café', color: 'orange', start: [0, '11:00'], durationMinutes: 30, reminderMin: 15 },
    { title: 'Life drawing class', color: 'blue', start: [2, '19:00'], durationMinutes: 120 },
    { title: 'Print fair', color: 'violet', start: [6, '00:00'], durationMinutes: null },
  ],
  sam: [],
};
