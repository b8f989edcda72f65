export const NOTIFICATIONS_SCRIPT = `
  -- "boardId" and "taskId" have no foreign key: a cascade from another scope would leave no tombstone in this one.
  create table notifications (
    id uuid primary key,
    "userId" uuid not null references users on delete cascade,
    kind text not null check (kind in ('assigned', 'dueSoon', 'statusChange', 'comment', 'mention')),
    "boardId" uuid not null,
    "taskId" uuid not null,
    "actorId" uuid,
    value text,
    "createdAt" timestamptz not null,
    "readAt" timestamptz,
    "emailedAt" timestamptz,
    version bigint not null
  );
  create index on notifications ("userId", version);
`;
