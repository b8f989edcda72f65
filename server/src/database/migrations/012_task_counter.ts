export const TASK_COUNTER_SCRIPT = `
  -- An upper bound of a board's task count, so that only a board near the row limit has to be counted.
  alter table boards add column "insertedTaskCount" integer not null default 0;

  create function count_inserted_tasks() returns trigger language plpgsql as $$
  begin
    update boards
    set "insertedTaskCount" = "insertedTaskCount" + (select count(*) from inserted where "boardId" = boards.id)
    where id = any(array(select distinct "boardId" from inserted));
    return null;
  end $$;

  create trigger count_inserted_tasks after insert on tasks
    referencing new table as inserted for each statement execute function count_inserted_tasks();
`;
