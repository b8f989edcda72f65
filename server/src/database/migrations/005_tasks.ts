export const TASKS_SCRIPT = `
  create table tasks (
    id uuid primary key,
    "boardId" uuid not null references boards on delete cascade,
    title text not null check (char_length(title) between 1 and 140),
    description text check (char_length(description) <= 5000),
    status text not null check (status in ('todo', 'in_progress', 'review', 'done')),
    position double precision not null,
    priority text not null check (priority in ('low', 'medium', 'high', 'urgent')),
    "assigneeId" uuid,
    "dueAt" timestamptz,
    "estimateMinutes" integer check ("estimateMinutes" between 1 and 60000),
    recurrence jsonb,
    "successorId" uuid,
    "completedAt" timestamptz check (("completedAt" is not null) = (status = 'done')),
    "completedBy" uuid check (("completedBy" is not null) = (status = 'done')),
    "createdBy" uuid not null,
    "updatedAt" timestamptz not null,
    "deletedAt" timestamptz,
    "writeTimes" jsonb,
    version bigint not null,
    foreign key ("boardId", "assigneeId") references members ("boardId", "userId") deferrable initially deferred,
    foreign key ("boardId", "completedBy") references members ("boardId", "userId") deferrable initially deferred,
    foreign key ("boardId", "createdBy") references members ("boardId", "userId") deferrable initially deferred
  );
  create index on tasks ("boardId", version);
  create index on tasks ("boardId", status, position, id);
  create index on tasks ("boardId", id) where "deletedAt" is not null;

  create table "checklistItems" (
    id uuid primary key,
    "boardId" uuid not null references boards on delete cascade,
    "taskId" uuid not null references tasks on delete cascade,
    text text not null check (char_length(text) between 1 and 200),
    done boolean not null,
    position double precision not null,
    "updatedAt" timestamptz not null,
    "writeTimes" jsonb,
    version bigint not null
  );
  create index on "checklistItems" ("boardId", version);
  create index on "checklistItems" ("taskId");

  create table activities (
    id uuid primary key,
    "boardId" uuid not null,
    "taskId" uuid not null references tasks on delete cascade,
    "actorId" uuid not null,
    kind text not null check (kind in ('created', 'status', 'assigned', 'due')),
    "fromValue" text,
    "toValue" text,
    at timestamptz not null,
    version bigint not null,
    foreign key ("boardId", "actorId") references members ("boardId", "userId") deferrable initially deferred
  );
  create index on activities ("boardId", version);
  create index on activities ("taskId");
`;
