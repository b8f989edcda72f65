import { randomUUID } from 'node:crypto';
import { COLOR_KEYS, type boardArgsSchemas } from '@weeklane/domain';
import type { GeneratorContext, MutationGenerators } from './MutationGenerators';

function pickBoard({ data, pickOne }: GeneratorContext): { boardId: string } | undefined {
  const board = pickOne(data.boards.listAll());
  return board && { boardId: board.id };
}

function pickMember({ data, pickOne }: GeneratorContext): { boardId: string; userId: string } | undefined {
  const member = pickOne(data.members.listAll());
  return member && { boardId: member.boardId, userId: member.userId };
}

export const boardGenerators: MutationGenerators<keyof typeof boardArgsSchemas> = {
  createBoard: ({ text }) => ({ boardId: randomUUID(), name: text, color: 'blue' }),
  duplicateBoard: (context) => {
    const sourceBoard = pickBoard(context);
    return sourceBoard && { boardId: randomUUID(), sourceBoardId: sourceBoard.boardId, name: context.text };
  },
  updateBoard: (context) => {
    const board = pickBoard(context);
    const { pickOne, text } = context;
    return (
      board && {
        ...board,
        ...pickOne([{ name: text }, { color: pickOne(COLOR_KEYS) }, { archived: pickOne([true, false, false]) }]),
      }
    );
  },
  deleteBoard: pickBoard,
  leaveBoard: pickBoard,
  removeMember: pickMember,
  transferOwnership: pickMember,
};
