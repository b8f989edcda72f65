import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { TextField } from '../forms/TextField';

interface SearchHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchHeader({ query, onChangeQuery }: SearchHeaderProps): ReactElement {
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.field}>
        <TextField
          label="Search Weeklane"
          isLabelHidden
          placeholder="Search Weeklane"
          value={query}
          onChangeText={onChangeQuery}
          inputRef={inputRef}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                color="onSurfaceVariant"
                iconSize={20}
                onPress={clearQuery}
              />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.sm,
    paddingLeft: 6,
  },
  field: { flex: 1 },
  input: { minHeight: MIN_TOUCH_TARGET },
});
