import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultSummary } from '@netrota/core/api/results';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PillButton } from '../../../components/headers/PillButton';
import { Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { toggleItem } from '../../../utils/toggleItem';
import { canJoinComparison, MIN_COMPARED_EXAM_COUNT } from '../compare/comparison';
import { filterResults, type ResultFilter } from './resultFilter';
import { ResultRow } from './ResultRow';

interface ResultListProps {
  studentId: string;
  results: ResultSummary[];
  filter: ResultFilter;
  onClearFilter: () => void;
}

export function ResultList({ studentId, results, filter, onClearFilter }: ResultListProps): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  // `null` outside the compare mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedResults = results.filter((result) => selectedIds?.includes(result.examId));
  const visibleResults = filterResults(results, filter);

  function renderResult(result: ResultSummary): ReactNode {
    const { examId } = result;
    if (!selectedIds)
      return (
        <ResultRow result={result} onPress={() => navigation.navigate('ExamDetail', { studentId, examId })} />
      );
    const isChecked = selectedIds.includes(examId);
    return (
      <ResultRow
        result={result}
        selection={{ role: 'checkbox', isChecked }}
        isDisabled={!isChecked && !canJoinComparison(result, selectedResults)}
        onPress={() => setSelectedIds(toggleItem(selectedIds, examId))}
      />
    );
  }

  function openComparison(): void {
    navigation.navigate('CompareExams', {
      studentId,
      examIds: selectedResults.map((result) => result.examId).reverse(),
    });
  }

  const header = visibleResults.length > 0 && (
    <Row gap="sm">
      <AppText variant={selectedIds ? 'label' : 'heading'} isFlexible>
        {selectedIds ? t('compare.instruction') : t('list.examCount', { count: visibleResults.length })}
      </AppText>
      {selectedIds && <PillButton icon={X} label={t('common:cancel')} onPress={() => setSelectedIds(null)} />}
      {!selectedIds && results.length >= MIN_COMPARED_EXAM_COUNT && (
        <PillButton icon={Columns3} label={t('compare.title')} onPress={() => setSelectedIds([])} />
      )}
    </Row>
  );
  const empty = (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.clearFilters'), onPress: onClearFilter }}
    />
  );

  return (
    <>
      <ScreenList
        items={visibleResults}
        getKey={(result) => result.examId}
        renderItem={renderResult}
        header={header}
        empty={empty}
      />
      {selectedResults.length >= MIN_COMPARED_EXAM_COUNT && (
        <ScreenFooter>
          <Button label={t('compare.submit', { count: selectedResults.length })} onPress={openComparison} />
        </ScreenFooter>
      )}
    </>
  );
}
