import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import type { ColorName } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { Text } from '../primitives/Text';

const WIDTH_FOR_24_HOUR_CLOCK = 52;
const WIDTH_FOR_12_HOUR_CLOCK = 68;

/** The first column of the timeline. Its width is the same in every row, so that the markers line up. */
export function TimelineTime({ text, color }: { text: string; color: ColorName }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { deviceSettings } = useAccountTime();
  const baseWidth = deviceSettings.uses24HourClock ? WIDTH_FOR_24_HOUR_CLOCK : WIDTH_FOR_12_HOUR_CLOCK;
  return (
    <Text
      variant="detailStrong"
      color={color}
      isTabular
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={{ width: baseWidth * Math.min(fontScale, COMPACT_MAX_FONT_SCALE) }}
    >
      {text}
    </Text>
  );
}
