export const ACCOUNTS_SCRIPT = `
  create table users (
    id uuid primary key references scopes on delete cascade,
    email text not null unique check (email = lower(email)),
    "emailVerified" boolean not null,
    "passwordHash" text,
    "hasPassword" boolean not null,
    "hasProfile" boolean not null,
    "displayName" text not null check (char_length("displayName") between 1 and 40),
    "avatarUrl" text,
    "timeZone" text not null,
    "workingHours" jsonb not null,
    plan text not null check (plan in ('free', 'pro')),
    "proExpiresAt" timestamptz,
    "leftBoardCompletions" jsonb not null,
    "createdAt" timestamptz not null,
    "updatedAt" timestamptz not null,
    "deletionRequestedAt" timestamptz,
    "writeTimes" jsonb,
    version bigint not null
  );

  create table "notificationPrefs" (
    id uuid primary key check (id = "userId"),
    "userId" uuid not null unique references users on delete cascade,
    assigned boolean not null,
    "dueSoon" boolean not null,
    "statusChange" boolean not null,
    comment boolean not null,
    "eventReminder" boolean not null,
    "unreadEmail" boolean not null,
    "updatedAt" timestamptz not null,
    "writeTimes" jsonb,
    version bigint not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    "tokenHash" text not null unique,
    "signInMethod" text not null check ("signInMethod" in ('password', 'code')),
    "pushToken" text,
    "createdAt" timestamptz not null default now(),
    "expiresAt" timestamptz not null
  );
  create index on sessions ("userId");

  create table "emailCodes" (
    id uuid primary key default gen_random_uuid(),
    email text not null,
    "codeHash" text not null,
    "attemptCount" integer not null default 0,
    "expiresAt" timestamptz not null
  );
  create index on "emailCodes" (email);

  create table "attemptCounters" (
    "keyHash" text primary key,
    "attemptCount" integer not null,
    "expiresAt" timestamptz not null
  );

  create table "mutationResults" (
    "userId" uuid not null references users on delete cascade,
    id uuid not null,
    result jsonb not null,
    primary key ("userId", id)
  );
`;
