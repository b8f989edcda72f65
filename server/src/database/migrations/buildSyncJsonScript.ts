import { buildSelectList } from '../buildSelectList';

/**
 * Makes a trigger keep each row of `table`, as devices receive it, in the column "syncJson", and fills that column.
 * `syncedColumns` is separated by whitespace. A migration that adds a synced field calls this again with the new list.
 * With this trigger, an update that assigns a unique column locks the row FOR UPDATE, which blocks foreign-key checks.
 */
export function buildSyncJsonScript(table: string, syncedColumns: string): string {
  const selectList = buildSelectList(syncedColumns.split(/\s+/));
  return `
    alter table "${table}" add column if not exists "syncJson" text;

    create or replace function "store_${table}_json"() returns trigger language plpgsql as $$
    begin
      select row_to_json(synced) into new."syncJson" from (select ${selectList} from (select new.*) stored) synced;
      return new;
    end $$;

    create or replace trigger store_sync_json before insert or update on "${table}"
      for each row execute function "store_${table}_json"();

    update "${table}" set version = version;
  `;
}
