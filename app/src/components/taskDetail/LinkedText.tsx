import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { splitLinks } from '../../services/formatting/splitLinks';
import { Text } from '../primitives/Text';

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'variant'> {
  text: string;
}

/** Body text whose web and e-mail addresses open when tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps): ReactElement {
  const { openUrl } = useServices();
  const showToast = useShowToast();

  function openLink(url: string): void {
    openUrl(url).catch(() => showToast({ message: 'No app on this phone can open that link.' }));
  }

  return (
    <Text {...textProps}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text key={index} role="link" color="info" style={styles.link} onPress={() => openLink(url)}>
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
