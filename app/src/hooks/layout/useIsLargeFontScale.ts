import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';

/** True when the system font scale leaves no room for two texts side by side. */
export function useIsLargeFontScale(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
