import { Agent } from 'node:http';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { ScrollView } from 'react-native';

// With a cold cache, the first wait for a screen includes compiling its modules.
configure({ asyncUtilTimeout: 60_000 });

// React Native's XMLHttpRequest needs a device, so real HTTP goes through axios's Node.js adapter.
axios.defaults.adapter = jest.requireActual<typeof axios>('axios/dist/node/axios.cjs').getAdapter('http');

// The global agent would reuse a socket of the previous test file, which the server may have closed since.
axios.defaults.httpAgent = new Agent({ keepAlive: true });

// Reanimated's useScrollOffset needs the native view tag of a ScrollView, which React Native's mock does not have.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The sheet needs real layout to open and close. Its mock shows the content for as long as the sheet is mounted.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('@gorhom/bottom-sheet/mock'));
