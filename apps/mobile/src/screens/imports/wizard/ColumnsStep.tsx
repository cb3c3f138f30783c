import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableSummary } from '@netrota/core/api/importSchemas';
import { findColumnProblems, type ColumnMapping } from '@netrota/core/domain/columnMapping';
import { getFieldName, listImportFields, type ImportTarget } from '@netrota/core/domain/importFields';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/forms/SelectField';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import { useLocale } from '../../../hooks/useFormatter';
import { ColumnRow, getColumnStatus } from './ColumnRow';
import { MappingProblems } from './MappingProblems';
import { useItemSheet } from './useItemSheet';

const STATUS_ORDER = ['unknown', 'mapped', 'ignored'];

interface ColumnsStepProps {
  target: ImportTarget;
  table: TableSummary;
  fileCard: ReactNode;
  isBusy: boolean;
  onSheetChange: (sheetName: string) => void;
  /** Receives `table.mapping` itself if the admin changed nothing. */
  onConfirm: (mapping: ColumnMapping) => void;
}

export function ColumnsStep({
  target,
  table,
  fileCard,
  isBusy,
  onSheetChange,
  onConfirm,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const [mapping, setMapping] = useState(table.mapping);
  const fieldSheet = useItemSheet<{ index: number; label: string }>();

  const fileColumns = table.columns.map(({ label, sample }, index) => ({
    index,
    sample,
    label: label || t('columns.unnamed', { number: index + 1 }),
    field: mapping.fields[index] ?? null,
  }));
  // Ordered by the initial mapping, so that a row stays in place when the admin changes it.
  const columns = STATUS_ORDER.flatMap((status) =>
    fileColumns.filter(({ index }) => getColumnStatus(table.mapping.fields[index] ?? null) === status),
  );

  function changeField(newField: string): void {
    const fields = mapping.fields.map((field, index) =>
      index === fieldSheet.item?.index ? newField : field,
    );
    setMapping({ ...mapping, fields });
  }

  const header = (
    <>
      {fileCard}
      {table.sheetNames.length > 1 && (
        <SelectField
          label={t('columns.sheet', { count: table.sheetNames.length })}
          options={table.sheetNames.map((name) => ({ value: name, label: name }))}
          value={table.sheetName}
          onChange={onSheetChange}
        />
      )}
      <MappingProblems target={target} mapping={mapping} onChange={setMapping} />
      <SectionHeader title={t('columns.title')} detail={String(columns.length)} />
    </>
  );
  return (
    <>
      <ScreenList
        header={header}
        items={columns}
        getKey={({ index }) => String(index)}
        renderItem={(column) => <ColumnRow {...column} onPress={() => fieldSheet.openItem(column)} />}
      />
      <ScreenFooter>
        <Button
          label={t('columns.confirm')}
          isDisabled={findColumnProblems(target, mapping).length > 0}
          isBusy={isBusy}
          onPress={() => onConfirm(mapping)}
        />
      </ScreenFooter>
      <SelectSheet
        {...fieldSheet.control}
        title={fieldSheet.item?.label ?? ''}
        options={listImportFields(target).map((field) => ({
          value: field,
          label: getFieldName(field, locale),
        }))}
        value={(fieldSheet.item && mapping.fields[fieldSheet.item.index]) ?? null}
        onChange={changeField}
      />
    </>
  );
}
