import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { ChipGroup } from '../../../components/ChipGroup';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/Layout';
import { useClasses } from '../../../hooks/queries/useClasses';
import { SPACING } from '../../../theme/metrics';
import { BatchList } from './BatchList';

const SEARCH_DELAY_MS = 300;

/** Finds the approved batch in which a mark needs to be corrected or excused. */
export function ApprovedBatches(): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const [classId, setClassId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const classOptions = useClasses().data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <>
      <Column gap="md" style={styles.filters}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('approvals.search')} />
        {classOptions.length > 1 && (
          <ChipGroup
            options={[{ value: undefined, label: t('common:all') }, ...classOptions]}
            value={classId}
            onChange={setClassId}
          />
        )}
      </Column>
      <BatchList key={classId} status="approved" classId={classId} search={search} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
