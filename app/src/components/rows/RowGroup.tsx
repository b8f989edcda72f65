import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { RowDivider } from './RowDivider';

/** A card of rows with a divider between them. It supplies the rows' horizontal padding. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    group: { ...card, paddingHorizontal: spacing.md },
  });
}
