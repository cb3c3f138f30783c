import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@netrota/core/api/people';
import { ChipGroup } from '../../../components/ChipGroup';
import { SearchField } from '../../../components/forms/SearchField';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useUsers } from '../../../hooks/queries/useUsers';
import type { ScreenProps } from '../../../navigation/routes';
import { toggleItem } from '../../../utils/toggleItem';
import { useClassOptions } from '../useClassOptions';
import { UserRow } from '../UserRow';
import { SelectionFooter } from './SelectionFooter';

// "Select all" is offered only when every match is loaded, so one page holds a whole class.
const PAGE_SIZE = 200;

export function StudentSelectionScreen({ route, navigation }: ScreenProps<'StudentSelection'>): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const [search, setSearch] = useState('');
  const [classId, setClassId] = useState(route.params.classId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const classOptions = useClassOptions();
  const studentsQuery = useUsers({ role: 'student', classId, search, limit: PAGE_SIZE });

  function getListAction(students: UserSummary[]): { label: string; onPress: () => void } | undefined {
    const unselectedIds = students.map(({ id }) => id).filter((id) => !selectedIds.includes(id));
    if (unselectedIds.length > 0 && !studentsQuery.hasNextPage && !studentsQuery.isPlaceholderData) {
      return {
        label: t('selection.selectAll'),
        onPress: () => setSelectedIds([...selectedIds, ...unselectedIds]),
      };
    }
    return selectedIds.length > 0
      ? { label: t('common:clear'), onPress: () => setSelectedIds([]) }
      : undefined;
  }

  const header = (
    <>
      <StackHeader title={t('selection.title')} subtitle={t('selection.hint')} />
      <SearchField value={search} onChangeText={setSearch} placeholder={t('list.searchPlaceholder')} />
      <ChipGroup
        options={[{ value: undefined, label: t('common:all') }, ...classOptions]}
        value={classId}
        onChange={setClassId}
      />
      <SectionHeader
        title={t('selection.count', { count: selectedIds.length })}
        action={getListAction(studentsQuery.data ?? [])}
      />
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={studentsQuery} skeleton={['rows']}>
        {(students) => (
          <ScreenList
            items={students}
            getKey={(student) => student.id}
            renderItem={(student) => (
              <UserRow
                user={student}
                isChecked={selectedIds.includes(student.id)}
                onPress={() => setSelectedIds((ids) => toggleItem(ids, student.id))}
              />
            )}
            empty={
              <EmptyState
                icon={SearchX}
                title={t('selection.emptyTitle')}
                message={t('list.noMatchMessage')}
              />
            }
          />
        )}
      </QueryView>
      <SelectionFooter studentIds={selectedIds} onDone={() => navigation.goBack()} />
    </Screen>
  );
}
