import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpticalFileSummary } from '@netrota/core/api/imports';
import type { MatchedRow, RowError, TableSummary } from '@netrota/core/api/importSchemas';
import type { ColumnMapping } from '@netrota/core/domain/columnMapping';
import type { ImportTarget } from '@netrota/core/domain/importFields';
import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import type { FileImport } from '../../../hooks/queries/useFileImport';
import { joinDetails } from '../../../utils/joinDetails';
import { showToast } from '../../../utils/toast';
import { ColumnsStep } from './ColumnsStep';
import { FileCard } from './FileCard';
import { FileStep, type FileStepProps } from './FileStep';
import { PreviewList, type PreviewOutcome } from './PreviewList';
import { StepIndicator, type ImportStep } from './StepIndicator';
import type { PreviewRowProps } from './StudentRow';

interface ImportWizardProps<Item> {
  target: ImportTarget;
  /** The exam or term that receives the rows. */
  subtitle?: string;
  fileImport: FileImport<PreviewOutcome<Item> & { table?: TableSummary; opticalFile?: OpticalFileSummary }>;
  template: FileStepProps['template'];
  RowComponent: ComponentType<PreviewRowProps<Item>>;
  /** Says below the import button who will see the data. */
  note: string;
  onImported: () => void;
  /** The second step for a fixed-width file, which has no columns to map. */
  renderLayoutStep?: (fileCard: ReactNode, onPreviewed: () => void) => ReactNode;
  renderErrorActions?: (error: RowError) => ReactNode;
  /** Shown in the preview, above its rows. */
  children: ReactNode;
}

/** The three steps of every import of student rows: file, columns and preview. */
export function ImportWizard<Item extends MatchedRow>({
  target,
  subtitle,
  fileImport,
  template,
  RowComponent,
  note,
  onImported,
  renderLayoutStep,
  renderErrorActions,
  children,
}: ImportWizardProps<Item>): ReactNode {
  const { t } = useTranslation('imports');
  const { preview, isBusy, changeOptions, importFile } = fileImport;
  const [step, setStep] = useState<ImportStep>('file');
  const { discardSheet, allowExit } = useDiscardGuard(step !== 'file');

  function confirmMapping(mapping: ColumnMapping): void {
    if (mapping === preview?.outcome.table?.mapping) setStep('preview');
    else changeOptions({ ...preview?.options, mapping }, () => setStep('preview'));
  }

  function finishImport({ importedCount }: { importedCount: number }): void {
    allowExit();
    showToast(t(`${target.kind}.imported`, { count: importedCount }));
    onImported();
  }

  function renderStep(): ReactNode {
    if (step === 'file' || !preview) {
      return (
        <FileStep
          kind={target.kind}
          fileImport={fileImport}
          template={template}
          onPreviewed={() => setStep('columns')}
        />
      );
    }
    const { file, options, outcome } = preview;
    const { table, opticalFile, importedCount } = outcome;
    const rowCount = table?.rowCount ?? opticalFile?.lineCount ?? 0;
    const fileCard = (
      <FileCard
        fileName={file.name}
        caption={joinDetails(table?.sheetName, t('file.rowCount', { count: rowCount }))}
      />
    );
    if (step === 'columns') {
      if (!table) return renderLayoutStep?.(fileCard, () => setStep('preview'));
      return (
        <ColumnsStep
          key={table.sheetName}
          target={target}
          table={table}
          fileCard={fileCard}
          isBusy={isBusy}
          onSheetChange={(sheetName) => changeOptions({ sheetName })}
          onConfirm={confirmMapping}
        />
      );
    }
    return (
      <>
        <PreviewList
          outcome={outcome}
          RowComponent={RowComponent}
          fileCard={fileCard}
          renderErrorActions={renderErrorActions}
          assignments={options.assignments ?? []}
          onAssignmentsChange={(assignments) => changeOptions({ ...options, assignments })}
        >
          {children}
        </PreviewList>
        <ScreenFooter note={note}>
          <Button
            label={t(`${target.kind}.submit`, { count: importedCount })}
            isDisabled={importedCount === 0}
            isBusy={isBusy}
            onPress={() => importFile(finishImport)}
          />
        </ScreenFooter>
      </>
    );
  }

  const header = (
    <>
      <StackHeader title={t(`${target.kind}.title`)} subtitle={subtitle} />
      <StepIndicator currentStep={step} onChange={setStep} />
    </>
  );
  return (
    <Screen header={header}>
      {renderStep()}
      {discardSheet}
    </Screen>
  );
}
