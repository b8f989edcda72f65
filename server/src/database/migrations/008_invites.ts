export const INVITES_SCRIPT = `
  create table invites (
    id uuid primary key,
    "boardId" uuid not null references boards on delete cascade,
    code text not null unique check (code ~ '^[0-9A-HJKMNP-TV-Z]{8}$'),
    email text,
    "createdAt" timestamptz not null,
    "expiresAt" timestamptz not null,
    "usedBy" uuid references users on delete cascade
  );
  create index on invites ("boardId");
  create index on invites ("usedBy");
`;
