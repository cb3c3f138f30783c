import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { matchesSearchText } from '@netrota/core/domain/text';
import { SPACING } from '../../theme/metrics';
import { Divider } from '../Card';
import type { Option } from '../choice';
import { SearchField } from '../forms/SearchField';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | null)[];
  role: 'radio' | 'checkbox';
  onPress: (value: Value) => void;
}

/** The choices of a sheet. A long list is searchable and virtualized. */
export function OptionList<Value>({
  options,
  selectedValues,
  role,
  onPress,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption({ value, label, description, leading }: Option<Value>): ReactElement {
    return (
      <ListRow
        title={label}
        subtitle={description}
        leading={leading}
        selection={{ role, isChecked: selectedValues.includes(value) }}
        onPress={() => onPress(value)}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <ScrollView bounces={false} contentContainerStyle={styles.margins}>
        {options.map((option, index) => (
          <View key={String(option.value)}>
            {index > 0 && <Divider />}
            {renderOption(option)}
          </View>
        ))}
        {options.length === 0 && <Notice text={t('noOptions')} />}
      </ScrollView>
    );
  }
  return (
    <View style={styles.searchableList}>
      <View style={styles.margins}>
        <SearchField value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        data={options.filter(({ label, description = '' }) =>
          matchesSearchText(`${label} ${description}`, searchText),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Notice text={t('noMatch')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACING.lg },
  searchableList: { height: 520, flexShrink: 1, gap: SPACING.sm },
});
