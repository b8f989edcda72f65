import type { TestUser } from './TestUser';

/** Creates "Board 1" to "Board <boardCount>" and returns their ids. */
export function createBoards(owner: TestUser, boardCount: number): Promise<string[]> {
  return Promise.all(
    Array.from({ length: boardCount }, (_, index) => owner.createBoard({ name: `Board ${index + 1}` })),
  );
}
