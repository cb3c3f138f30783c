import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeySection } from '@netrota/core/domain/answerKey';
import { findOverlappingSpan, type LayoutFields } from '@netrota/core/domain/opticalLayout';
import type { ExamSection } from '@netrota/core/domain/resultValidation';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  getDefaultLength,
  getFieldSpan,
  IDENTITY_FIELDS,
  listFieldNames,
  listFieldSpans,
  setFieldSpan,
} from './layoutDraft';
import { SampleLineGrid } from './SampleLineGrid';
import { SpanEditor } from './SpanEditor';

interface LayoutFieldsEditorProps {
  fields: LayoutFields;
  sections: ExamSection[];
  answerKey: KeySection[];
  sampleLines: string[];
  onChange: (fields: LayoutFields) => void;
}

export function LayoutFieldsEditor({
  fields,
  sections,
  answerKey,
  sampleLines,
  onChange,
}: LayoutFieldsEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatSubject } = useFormatter();
  const [fieldName, setFieldName] = useState('studentNumber');
  const [lineIndex, setLineIndex] = useState(0);
  const line = sampleLines[lineIndex] ?? '';
  const span = getFieldSpan(fields, fieldName, answerKey);
  const spans = listFieldSpans(fields, sections, answerKey);
  const overlap = findOverlappingSpan(spans);

  function formatField(name: string): string {
    const identityField = IDENTITY_FIELDS.find((field) => field === name);
    return identityField ? t(`layout.fields.${identityField}`) : formatSubject(name);
  }

  const nextLineAction = {
    label: t('layout.nextLine'),
    onPress: () => setLineIndex((lineIndex + 1) % sampleLines.length),
  };
  return (
    <>
      <SectionHeader
        title={t('layout.sampleLine')}
        action={sampleLines.length > 1 ? nextLineAction : undefined}
      />
      <Card>
        <SampleLineGrid line={line} spans={spans} activeSpan={span} />
      </Card>
      <ChipGroup
        options={listFieldNames(sections).map((value) => ({ value, label: formatField(value) }))}
        value={fieldName}
        onChange={setFieldName}
      />
      <SpanEditor
        key={fieldName}
        fieldName={fieldName}
        label={formatField(fieldName)}
        span={span}
        defaultLength={getDefaultLength(fieldName, answerKey)}
        line={line}
        onChange={(newSpan) => onChange(setFieldSpan(fields, fieldName, newSpan))}
      />
      {overlap && (
        <Notice tone="warning" text={t('layout.overlap', { field: formatField(overlap.fieldName) })} />
      )}
    </>
  );
}
