import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ThemeContext';
import { searchTimeZones, type TimeZoneOption } from '../../services/formatting/timeZoneOptions';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { TextField } from '../forms/TextField';
import { ScreenIntro } from '../layout/ScreenIntro';
import { VirtualList } from '../lists/VirtualList';
import { Icon } from '../primitives/Icon';
import { OptionRow } from '../rows/OptionRow';
import { RowDivider } from '../rows/RowDivider';

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** A searchable list that fills its screen. */
export function TimeZonePicker({ value, onChange }: TimeZonePickerProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<TimeZoneOption>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={styles.search}>
        <TextField
          label="Search time zones"
          isLabelHidden
          placeholder="City or country"
          value={query}
          onChangeText={changeQuery}
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            <View style={styles.searchIcon}>
              <Icon name="magnify" size={22} />
            </View>
          }
        />
      </View>
      <VirtualList
        ref={listRef}
        data={searchTimeZones(query, value)}
        keyExtractor={(option) => option.timeZone}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={RowDivider}
        isAnimated
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <OptionRow
            label={item.cityName}
            detail={item.description}
            isSelected={item.timeZone === value}
            onPress={() => onChange(item.timeZone)}
          />
        )}
        ListEmptyComponent={
          <View style={styles.noResults}>
            <ScreenIntro icon="earth" title="No matching place" message="Try your country or a large city nearby." />
          </View>
        }
      />
    </KeyboardAvoidingView>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.surface },
    search: { padding: spacing.gutter, paddingBottom: spacing.sm },
    noResults: { paddingTop: spacing.xl },
    searchIcon: { paddingRight: spacing.md },
  });
}
