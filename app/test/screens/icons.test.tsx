import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IconSet } from '../../src/styles/icons';

test('each icon name has its code point in MaterialCommunityIcons', () => {
  expect(MaterialCommunityIcons.glyphMap).toMatchObject(IconSet.glyphMap);
});
