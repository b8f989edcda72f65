import { addRows, COLLECTIONS, createDataset, type Collection, type Dataset, type RowSet } from '@weeklane/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildSelectList } from '../database/buildSelectList';
import type { Database } from '../database/schema';
import { isRestorableCollection, listStoredColumns } from './syncedTables';

/** A SQL condition for each collection to read. */
export type RowConditions = Partial<Record<Collection, RawBuilder<unknown>>>;

/** Which tasks and events to read. The other collections keep no deleted rows. */
type RowState = 'live' | 'deleted';

const STATE_CONDITIONS: Record<RowState, string> = { live: '"deletedAt" is null', deleted: '"deletedAt" is not null' };

const selectListsByCollection: Partial<Record<Collection, RawBuilder<unknown>>> = {};

function getSelectList(collection: Collection): RawBuilder<unknown> {
  return (selectListsByCollection[collection] ??= sql.raw(buildSelectList(listStoredColumns(collection))));
}

function buildCollectionQuery(
  collection: Collection,
  condition: RawBuilder<unknown>,
  state: RowState,
): RawBuilder<unknown> {
  return sql`(
    select coalesce(json_agg(selected), '[]') from (
      select ${getSelectList(collection)}
      from ${sql.table(collection)}
      where (${condition}) and ${sql.raw(isRestorableCollection(collection) ? STATE_CONDITIONS[state] : 'true')}
    ) selected
  ) as ${sql.id(collection)}`;
}

/** Reads several collections in one statement, and therefore in one snapshot and one round trip. */
export function buildRowsQuery(conditions: RowConditions, state: RowState = 'live'): RawBuilder<RowSet> {
  const collectionQueries = COLLECTIONS.flatMap((collection) => {
    const condition = conditions[collection];
    return condition ? [buildCollectionQuery(collection, condition, state)] : [];
  });
  return sql<RowSet>`select ${sql.join(collectionQueries)}`;
}

export async function selectRows(
  database: Database,
  conditions: RowConditions,
  state: RowState = 'live',
): Promise<RowSet> {
  const { rows } = await buildRowsQuery(conditions, state).execute(database);
  return rows[0] ?? {};
}

export async function selectDataset(database: Database, conditions: RowConditions): Promise<Dataset> {
  const data = createDataset();
  addRows(data, await selectRows(database, conditions));
  return data;
}
