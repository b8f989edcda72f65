export const SYNC_SCRIPT = `
  create domain color_key as text
    check (value in ('green', 'teal', 'blue', 'violet', 'pink', 'orange', 'yellow', 'gray'));

  -- The id is a user's or a board's. The row outlives a deleted board, so that its id is never used again.
  create table scopes (
    id uuid primary key,
    version bigint not null check (version > 0)
  );

  -- One row. A cursor from another epoch predates a database restore.
  create table "syncEpoch" (epoch text not null);
  create unique index on "syncEpoch" ((true));
  insert into "syncEpoch" values (gen_random_uuid());

  create table tombstones (
    collection text not null,
    id uuid not null,
    "scopeId" uuid not null references scopes on delete cascade,
    version bigint not null,
    primary key (id, collection)
  );
  create index on tombstones ("scopeId", version);

  -- Required by @socket.io/postgres-adapter for messages above the NOTIFY size limit.
  create table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea
  );
`;
