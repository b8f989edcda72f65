export const CALENDAR_FEEDS_SCRIPT = `
  create table "calendarFeeds" (
    "userId" uuid primary key references users on delete cascade,
    secret text not null unique
  );
`;
