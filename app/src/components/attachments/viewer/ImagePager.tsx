import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../hooks/device/useBottomInset';
import { spacing } from '../../../styles/tokens';
import { IconButton } from '../../controls/IconButton';
import { Text } from '../../primitives/Text';

interface ImagePagerProps {
  imageIndex: number;
  imageCount: number;
  onStep: (indexOffset: number) => void;
}

export function ImagePager({ imageIndex, imageCount, onStep }: ImagePagerProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.pager, { marginBottom: bottomInset }]}>
      <IconButton icon="chevron-left" label="Previous photo" isDisabled={imageIndex === 0} onPress={() => onStep(-1)} />
      <Text variant="detailStrong" isTabular aria-live="polite">
        {imageIndex + 1} of {imageCount}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next photo"
        isDisabled={imageIndex === imageCount - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xs },
});
