import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasBookletB, MAX_QUESTION_NUMBER } from '@netrota/core/domain/answerKey';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountInput } from '../../../components/forms/CountInput';
import { Stepper } from '../../../components/forms/Stepper';
import { Column, Row } from '../../../components/Layout';
import { SPACING } from '../../../theme/metrics';
import { changeQuestion, setFirstNumber, type SectionEditorProps } from './sectionEdits';

export function BookletEditor({ section, onChange }: SectionEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { questions } = section;
  const isRepeated = (number: number | null): boolean =>
    number !== null && questions.filter(({ bookletBNumber }) => bookletBNumber === number).length > 1;
  const removeBookletB = (): void =>
    onChange({ ...section, questions: questions.map((question) => ({ ...question, bookletBNumber: null })) });
  return (
    <>
      <Card gap="md">
        <Column gap="xs">
          <AppText role="heading" variant="heading">
            {t('booklet', { booklet: 'B' })}
          </AppText>
          <AppText variant="caption">{t('editor.bookletHint')}</AppText>
        </Column>
        <Row isWrapping style={styles.grid}>
          {questions.map(({ number, bookletBNumber }) => (
            <Column key={number} gap="xs" style={styles.cell}>
              <AppText variant="caption" align="center">{`A ${number}`}</AppText>
              <CountInput
                aria-label={t('editor.bookletBNumber', { number })}
                value={bookletBNumber}
                isInvalid={isRepeated(bookletBNumber)}
                onChange={(value) => onChange(changeQuestion(section, number, { bookletBNumber: value }))}
                boxStyle={styles.input}
              />
            </Column>
          ))}
        </Row>
        {hasBookletB(section) && (
          <Button variant="secondary" isCompact label={t('editor.removeBookletB')} onPress={removeBookletB} />
        )}
      </Card>
      <Card>
        <Stepper
          label={t('editor.firstNumber')}
          value={questions[0]?.number ?? 1}
          min={1}
          max={MAX_QUESTION_NUMBER - questions.length + 1}
          onChange={(firstNumber) => onChange(setFirstNumber(section, firstNumber))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  cell: { width: '20%', padding: SPACING.xs },
  input: { width: '100%' },
});
