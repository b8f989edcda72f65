export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ isoWeekday: index + 1, name, shortName: name.slice(0, 3) }),
);
