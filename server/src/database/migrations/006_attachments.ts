export const ATTACHMENTS_SCRIPT = `
  create table attachments (
    id uuid primary key,
    "boardId" uuid not null,
    "taskId" uuid not null references tasks on delete cascade,
    "uploaderId" uuid not null,
    "fileName" text not null check (char_length("fileName") between 1 and 255),
    "mimeType" text not null,
    "sizeBytes" bigint not null check ("sizeBytes" >= 0),
    "storageKey" text not null unique,
    status text not null check (status = 'ready'),
    "createdAt" timestamptz not null,
    version bigint not null,
    foreign key ("boardId", "uploaderId") references members ("boardId", "userId") deferrable initially deferred
  );
  create index on attachments ("boardId", version);
  create index on attachments ("taskId");

  -- A trigger also covers the rows that cascade from a deleted task, board or account.
  create function "enqueueAttachmentFileRemoval"() returns trigger language plpgsql as $$
  begin
    perform graphile_worker.add_job('removeAttachmentFile', json_build_object('storageKey', old."storageKey"));
    return null;
  end $$;

  create trigger "removeFileAfterDelete" after delete on attachments
    for each row execute function "enqueueAttachmentFileRemoval"();
`;
