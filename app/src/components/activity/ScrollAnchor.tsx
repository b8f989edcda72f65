import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** An invisible view at the top of its parent. Its layout within the parent is constant, so `onLayout` runs once. */
export function ScrollAnchor({ onLayout }: { onLayout: (anchor: View) => void }): ReactElement {
  const anchorRef = useRef<View>(null);

  function handleLayout(): void {
    if (anchorRef.current) {
      onLayout(anchorRef.current);
    }
  }

  return <View ref={anchorRef} collapsable={false} onLayout={handleLayout} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, width: 1, height: 1 },
});
