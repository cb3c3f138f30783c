import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ImportOutcome,
  MatchedRow,
  MatchingOutcome,
  RowError,
  StudentAssignment,
} from '@netrota/core/api/importSchemas';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatTile } from '../../../components/StatTile';
import { useFormatter } from '../../../hooks/useFormatter';
import { AssignmentSheet, type AssignableLine } from './AssignmentSheet';
import { RowErrorItem } from './RowErrorItem';
import type { PreviewRowProps } from './StudentRow';
import { useItemSheet } from './useItemSheet';

export type PreviewOutcome<Item> = ImportOutcome & Partial<MatchingOutcome> & { rows: Item[] };

interface PreviewListProps<Item> {
  outcome: PreviewOutcome<Item>;
  RowComponent: ComponentType<PreviewRowProps<Item>>;
  fileCard: ReactNode;
  assignments: StudentAssignment[];
  onAssignmentsChange: (assignments: StudentAssignment[]) => void;
  /** Controls, below an error, that resolve it. */
  renderErrorActions?: (error: RowError) => ReactNode;
  /** Shown between the counts and the rows. */
  children: ReactNode;
}

/** The rows that will not be imported, or those that will. It opens on the errors if there are any. */
export function PreviewList<Item extends MatchedRow>({
  outcome,
  RowComponent,
  fileCard,
  assignments,
  onAssignmentsChange,
  renderErrorActions,
  children,
}: PreviewListProps<Item>): ReactNode {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatter();
  const [prefersErrors, setPrefersErrors] = useState(true);
  const assignmentSheet = useItemSheet<AssignableLine>();
  const hasErrors = outcome.errors.length > 0;
  const showsErrors = hasErrors && prefersErrors;

  function renderItem(item: Item | RowError): ReactNode {
    const openSheet = (): void => assignmentSheet.openItem(item);
    if ('code' in item) {
      return (
        <>
          <RowErrorItem error={item} onAssign={openSheet} />
          {renderErrorActions?.(item)}
        </>
      );
    }
    const isAssigned = assignments.some(({ lineNumber }) => lineNumber === item.lineNumber);
    return <RowComponent row={item} onPress={isAssigned ? openSheet : undefined} />;
  }

  const switchAction = {
    label: t(showsErrors ? 'preview.showRows' : 'preview.showErrors'),
    onPress: () => setPrefersErrors(!showsErrors),
  };
  const header = (
    <>
      {fileCard}
      <Row gap="md" align="stretch">
        <StatTile
          icon={CircleCheck}
          color="success"
          value={formatNumber(outcome.importedCount)}
          label={t('preview.readyCount')}
        />
        <StatTile
          icon={TriangleAlert}
          color={hasErrors ? 'error' : 'neutral'}
          value={formatNumber(outcome.errors.length)}
          label={t('preview.errorCount')}
        />
      </Row>
      {children}
      <SectionHeader
        title={t(showsErrors ? 'preview.errors' : 'preview.rows')}
        action={hasErrors ? switchAction : undefined}
      />
    </>
  );
  return (
    <>
      <ScreenList<Item | RowError>
        header={header}
        items={showsErrors ? outcome.errors : outcome.rows}
        getKey={(item) => `${item.lineNumber}:${'code' in item ? item.code : ''}`}
        renderItem={renderItem}
        empty={<Notice text={t('preview.noRows')} />}
      />
      {assignmentSheet.item && (
        <AssignmentSheet
          {...assignmentSheet.control}
          line={assignmentSheet.item}
          students={outcome.assignableStudents ?? []}
          assignments={assignments}
          onChange={onAssignmentsChange}
        />
      )}
    </>
  );
}
