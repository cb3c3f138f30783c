import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { EnteredCounts } from '@netrota/core/domain/resultValidation';
import { AppText } from '../../../components/AppText';
import { CountInput } from '../../../components/forms/CountInput';
import { Column, Row } from '../../../components/Layout';
import { MEASURES } from './resultDraft';

interface CountInputsProps {
  /** The subject or topic, for the inputs' accessibility labels. */
  name: string;
  counts: EnteredCounts;
  derivedBlank?: number;
  isInvalid?: boolean;
  hasAutoFocus?: boolean;
  onChange: (counts: EnteredCounts) => void;
}

export function CountInputs({
  name,
  counts,
  derivedBlank,
  isInvalid,
  hasAutoFocus,
  onChange,
}: CountInputsProps): ReactNode {
  const { t } = useTranslation('exams');
  return (
    <Row gap="sm">
      {MEASURES.map((measure) => (
        <Column key={measure} isFlexible gap="xs">
          <AppText variant="tiny" color="onSurfaceMuted" align="center">
            {t(`entry.measures.${measure}`)}
          </AppText>
          <CountInput
            aria-label={`${name}: ${t(`entry.measures.${measure}`)}`}
            value={counts[measure]}
            placeholder={measure === 'blank' ? derivedBlank?.toString() : undefined}
            isInvalid={isInvalid}
            autoFocus={hasAutoFocus && measure === 'correct'}
            submitBehavior="submit"
            onSubmitEditing={() => KeyboardController.setFocusTo('next')}
            onChange={(value) => onChange({ ...counts, [measure]: value })}
            boxStyle={styles.input}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ input: { width: '100%' } });
