export const AVATARS_SCRIPT = `
  -- The id is random and changes with each upload, so that it can serve as a public, immutable path.
  create table avatars (
    id uuid primary key,
    "userId" uuid not null unique references users on delete cascade,
    content bytea not null
  );
`;
