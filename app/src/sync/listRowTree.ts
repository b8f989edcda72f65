import {
  BOARD_COLLECTIONS,
  getTable,
  TASK_CHILD_COLLECTIONS,
  toCollectionRow,
  type Collection,
  type CollectionRow,
  type Dataset,
} from '@weeklane/domain';

/** Lists a row and its descendants. The descendants are listed even if the row itself has not been pulled. */
export function listRowTree(data: Dataset, collection: Collection, id: string): CollectionRow[] {
  if (collection === 'boards') {
    return BOARD_COLLECTIONS.flatMap((name) =>
      data[name].listBy('boardId', id).map((row) => toCollectionRow(name, row)),
    );
  }
  const rootRow = getTable(data, collection).get(id);
  const childCollections = collection === 'tasks' ? TASK_CHILD_COLLECTIONS : [];
  return [
    ...(rootRow ? [toCollectionRow(collection, rootRow)] : []),
    ...childCollections.flatMap((name) => data[name].listBy('taskId', id).map((row) => toCollectionRow(name, row))),
  ];
}
