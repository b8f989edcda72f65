import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const addAppStateListener = jest.spyOn(AppState, 'addEventListener');

beforeEach(() => {
  addAppStateListener.mockClear();
});

/** Calls the AppState listeners that were added during the current test. */
export async function emitForegroundEvent(): Promise<void> {
  await act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener('active')));
}
