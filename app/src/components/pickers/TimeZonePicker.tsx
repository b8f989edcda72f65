import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchTimeZones } from '../../services/formatting/timeZoneOptions';
import { spacing } from '../../styles/tokens';
import { EmptyState } from '../feedback/EmptyState';
import { TextField } from '../forms/TextField';
import { OptionRow } from '../rows/OptionRow';

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** A searchable list that fills its screen. */
export function TimeZonePicker({ value, onChange }: TimeZonePickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={styles.search}>
        <TextField
          label="Search time zones"
          isLabelHidden
          placeholder="Search by city or country"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlashList
        data={searchTimeZones(query, value)}
        keyExtractor={(option) => option.timeZone}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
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
          <EmptyState icon="earth" title="No matching place" message="Try your country or a large city nearby." />
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { padding: spacing.gutter, paddingBottom: spacing.sm },
});
