export const BOARDS_SCRIPT = `
  create table boards (
    id uuid primary key references scopes,
    "boardId" uuid not null unique check ("boardId" = id),
    "ownerId" uuid not null references users,
    name text not null check (char_length(name) between 1 and 60),
    color color_key not null,
    archived boolean not null,
    "createdAt" timestamptz not null,
    "updatedAt" timestamptz not null,
    "writeTimes" jsonb,
    version bigint not null
  );
  create index on boards ("ownerId");

  -- "userId" has no foreign key: the row of a former member outlives an erased account.
  -- The other tables of a board reference ("boardId", "userId") here instead of users.
  create table members (
    id uuid primary key,
    "boardId" uuid not null references boards on delete cascade,
    "userId" uuid not null,
    role text not null check (role in ('owner', 'member')),
    "displayName" text not null check (char_length("displayName") between 1 and 40),
    "avatarUrl" text,
    "joinedAt" timestamptz not null,
    "leftAt" timestamptz check ("leftAt" is null or role = 'member'),
    version bigint not null,
    unique ("boardId", "userId")
  );
  create index on members ("userId");
`;
