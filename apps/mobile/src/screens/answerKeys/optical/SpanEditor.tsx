import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NAME_LENGTH } from '@netrota/core/api/schemas';
import {
  MAX_LINE_LENGTH,
  MAX_NUMBER_FIELD_LENGTH,
  readSpan,
  type Span,
} from '@netrota/core/domain/opticalLayout';
import { CardList } from '../../../components/Card';
import { Stepper } from '../../../components/forms/Stepper';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Column } from '../../../components/Layout';
import { SPACING } from '../../../theme/metrics';

// The other fields have a fixed length.
const MAX_LENGTHS: Record<string, number> = {
  studentNumber: MAX_NUMBER_FIELD_LENGTH,
  fullName: MAX_NAME_LENGTH,
};

interface SpanEditorProps {
  fieldName: string;
  label: string;
  span: Span | null;
  defaultLength: number;
  line: string;
  onChange: (span: Span | null) => void;
}

export function SpanEditor({
  fieldName,
  label,
  span,
  defaultLength,
  line,
  onChange,
}: SpanEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const maxLength = MAX_LENGTHS[fieldName];
  const value = span && readSpan(line, span).padEnd(span.length).replaceAll(' ', '·');
  return (
    <CardList>
      <SwitchRow
        title={label}
        subtitle={value ? t('layout.readValue', { value }) : t('layout.absentField')}
        value={span !== null}
        onChange={(isPresent) => onChange(isPresent ? { offset: 0, length: defaultLength } : null)}
      />
      {span && (
        <Column gap="sm" style={styles.steppers}>
          <Stepper
            label={t('layout.start')}
            value={span.offset + 1}
            min={1}
            max={MAX_LINE_LENGTH}
            onChange={(position) => onChange({ ...span, offset: position - 1 })}
          />
          {maxLength !== undefined && (
            <Stepper
              label={t('layout.length')}
              value={span.length}
              min={1}
              max={maxLength}
              onChange={(length) => onChange({ ...span, length })}
            />
          )}
        </Column>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({ steppers: { paddingVertical: SPACING.md } });
