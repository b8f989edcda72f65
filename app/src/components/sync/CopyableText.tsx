import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useThemedStyles } from '../../context/ThemeContext';
import { useShowToast } from '../../context/ToastContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

const PREVIEW_LINE_COUNT = 6;

/** Shows the start of `text`, with a button that copies all of it. */
export function CopyableText({ text }: { text: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { copyText } = useServices();
  const showToast = useShowToast();

  function copyToClipboard(): void {
    copyText(text).then(
      () => showToast({ message: 'Text copied' }),
      () => showToast({ message: 'The text couldn’t be copied. Try again.' }),
    );
  }

  return (
    <View style={styles.box}>
      <Text numberOfLines={PREVIEW_LINE_COUNT} style={styles.text}>
        {text}
      </Text>
      <IconButton icon="content-copy" label="Copy text" iconSize={20} onPress={copyToClipboard} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      paddingLeft: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.small,
      backgroundColor: colors.background,
    },
    text: { flex: 1, marginVertical: spacing.md },
  });
}
