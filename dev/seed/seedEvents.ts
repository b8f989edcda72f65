import type { SeedEvent } from './seedTypes';
import type { LoginName } from './testLogins';

const STAND_UPS = [-7, 0, 7, 14].map((dayOffset): SeedEvent => ({
  title: 'Team stand-up',
  color: 'teal',
  start: [dayOffset, '10:00'],
  durationMinutes: 30,
}));

export const SEED_EVENTS: Record<LoginName, SeedEvent[]> = {
  mira: [
    ...STAND_UPS,
    { title: 'Dentist', color: 'pink', start: [0, '15:00'], durationMinutes: 60, reminderMin: 60 },
    { title: 'Lunch with the printer', color: 'green', start: [1, '12:30'], durationMinutes: 60 },
    {
      title: 'Client A review',
      color: 'violet',
      start: [3, '14:00'],
      durationMinutes: 90,
      notes: 'Bring the logo prints.',
    },
    { title: 'Design meetup', color: 'orange', start: [4, '18:30'], durationMinutes: 120 },
    { title: 'Ada’s birthday', color: 'yellow', start: [5, '00:00'], durationMinutes: null },
    { title: 'Yoga', color: 'green', start: [-3, '07:30'], durationMinutes: 60 },
  ],
  jon: STAND_UPS,
  ada: STAND_UPS,
  teo: STAND_UPS,
  noor: [
    { title: 'Call with Harbour Café', color: 'orange', start: [0, '11:00'], durationMinutes: 30, reminderMin: 15 },
    { title: 'Life drawing class', color: 'blue', start: [2, '19:00'], durationMinutes: 120 },
    { title: 'Print fair', color: 'violet', start: [6, '00:00'], durationMinutes: null },
  ],
  sam: [],
};
