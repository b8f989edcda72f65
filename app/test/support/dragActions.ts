import { act, screen, waitFor, within } from '@testing-library/react-native';
import { TASK_STATUSES, type TaskStatus } from '@weeklane/domain';
import { Dimensions } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { STATUS_LABELS } from '../../src/config/taskLabels';
import { pressControl } from './actions';

/** The item height that setupNativeMocks.ts reports to FlashList. */
const CARD_HEIGHT = 80;
const CARD_LABEL_SUFFIX = /, \w+ priority.*/;

interface DragDistance {
  /** Negative for earlier columns. */
  columnCount?: number;
  /** Negative for upward. */
  rowCount?: number;
}

/** The titles of a column's mounted cards, in display order. FlashList's cells are in no order in the tree. */
export function listCardTitles(status: TaskStatus): string[] {
  const column = within(screen.getByLabelText(`${STATUS_LABELS[status]} column`));
  return column.queryAllByTestId(/^card-cell-/).map((_, index) => {
    const card = within(column.getByTestId(`card-cell-${index}`)).getByRole('button');
    return String(card.props.accessibilityLabel).replace(CARD_LABEL_SUFFIX, '');
  });
}

function findCardStatus(title: string): Promise<TaskStatus> {
  return waitFor(() => {
    const cardStatus = TASK_STATUSES.find((status) => listCardTitles(status).includes(title));
    if (!cardStatus) {
      throw new Error(`No mounted card has title=${title}`);
    }
    return cardStatus;
  });
}

/** Shows the card's column, long-presses the card, moves it, ends the gesture and waits until the card has settled. */
export async function dragCard(
  title: string,
  { columnCount = 0, rowCount = 0 }: DragDistance,
  endState: State = State.END,
): Promise<void> {
  const status = await findCardStatus(title);
  await pressControl('radio', new RegExp(`^${STATUS_LABELS[status]} \\d+$`));
  const { width } = Dimensions.get('window');
  const start = { x: width / 2, y: (listCardTitles(status).indexOf(title) + 0.5) * CARD_HEIGHT };
  const end = { translationX: columnCount * width, translationY: rowCount * CARD_HEIGHT };

  await act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(`card-drag-${status}`), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]),
  );
  await waitFor(() => expect(screen.queryByTestId('drop-placeholder')).not.toBeOnTheScreen());
}

/** Long-presses the first card of To Do. The returned function moves the pointer, which is never released. */
export async function holdFirstCard(): Promise<(rowCount: number) => Promise<void>> {
  const event = { x: Dimensions.get('window').width / 2, y: CARD_HEIGHT / 2, translationX: 0, translationY: 0 };
  // fireGestureHandler always ends its gesture, so the handlers are called directly.
  const getHandlers = () => (getByGestureTestId('card-drag-todo') as PanGesture).handlers;
  await act(() => getHandlers().onStart?.(event as never));
  await screen.findByTestId('drop-placeholder');
  return (rowCount) => act(() => getHandlers().onUpdate?.({ ...event, translationY: rowCount * CARD_HEIGHT } as never));
}

/** Drags a card of the open Workspace towards `status`. One drag reaches only an adjacent column. */
export async function dragCardToColumn(title: string, status: TaskStatus): Promise<void> {
  const columnCount = TASK_STATUSES.indexOf(status) - TASK_STATUSES.indexOf(await findCardStatus(title));
  await dragCard(title, { columnCount });
}
