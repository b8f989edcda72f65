export const COMMENTS_SCRIPT = `
  create table comments (
    id uuid primary key,
    "boardId" uuid not null,
    "taskId" uuid not null references tasks on delete cascade,
    "authorId" uuid not null,
    text text not null check (char_length(text) between 1 and 5000),
    "createdAt" timestamptz not null,
    "editedAt" timestamptz,
    "updatedAt" timestamptz not null,
    "writeTimes" jsonb,
    version bigint not null,
    foreign key ("boardId", "authorId") references members ("boardId", "userId") deferrable initially deferred
  );
  create index on comments ("boardId", version);
  create index on comments ("taskId");
`;
