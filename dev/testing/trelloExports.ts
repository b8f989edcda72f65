type TrelloRecord = Record<string, unknown>;

export interface TrelloExportFields {
  name?: string;
  lists?: TrelloRecord[];
  cards?: TrelloRecord[];
  checklists?: TrelloRecord[];
  actions?: TrelloRecord[];
}

const DEFAULT_LISTS = [{ name: 'Ideas' }, { name: 'Doing' }, { name: 'Shipped' }];

/** Lists get the ids `list1`, `list2`… and cards `card1`, `card2`…. Each record belongs to the first of its parents. */
export function buildTrelloExport(fields: TrelloExportFields = {}): Buffer {
  const { name = 'Website relaunch', lists = DEFAULT_LISTS, cards = [{}], checklists = [], actions = [] } = fields;
  const board = {
    name,
    lists: lists.map((list, index) => ({ id: `list${index + 1}`, closed: false, pos: index, ...list })),
    cards: cards.map((card, index) => ({ id: `card${index + 1}`, name: 'Logo', idList: 'list1', pos: index, ...card })),
    checklists: checklists.map((checklist, index) => ({ idCard: 'card1', pos: index, ...checklist })),
    actions,
  };
  return Buffer.from(JSON.stringify(board));
}

/** A comment by Ana Ruiz on `card1`. */
export function buildTrelloComment(text: string, date = '2024-03-01T09:00:00.000Z'): TrelloRecord {
  return { type: 'commentCard', date, data: { text, card: { id: 'card1' } }, memberCreator: { fullName: 'Ana Ruiz' } };
}
