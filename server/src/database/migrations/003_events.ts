export const EVENTS_SCRIPT = `
  -- start and "end" are ISO text, because they are dates when "allDay" is true and instants otherwise.
  create table events (
    id uuid primary key,
    "ownerId" uuid not null references users on delete cascade,
    title text not null check (char_length(title) between 1 and 120),
    start text collate "C" not null,
    "end" text collate "C" not null check ("end" >= start),
    "allDay" boolean not null check ("allDay" = (length(start) = 10) and "allDay" = (length("end") = 10)),
    notes text check (char_length(notes) <= 2000),
    "reminderMin" integer check ("reminderMin" in (5, 15, 60, 1440)),
    color color_key not null,
    "taskId" uuid,
    recurrence jsonb,
    exceptions jsonb not null default '{}',
    "updatedAt" timestamptz not null,
    "deletedAt" timestamptz,
    "writeTimes" jsonb,
    version bigint not null
  );
  create index on events ("ownerId", version);
  create index on events ("deletedAt") where "deletedAt" is not null;
`;
