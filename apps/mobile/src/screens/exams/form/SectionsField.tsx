import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sectionSchema } from '@netrota/core/api/exams';
import { listSubjects, sortBySubject, type ExamType } from '@netrota/core/domain/curriculum';
import { MAX_SECTION_QUESTION_COUNT, type ExamSection } from '@netrota/core/domain/resultValidation';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { CountInput } from '../../../components/forms/CountInput';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';

interface SectionsFieldProps {
  examType: ExamType;
  sections: ExamSection[];
  isInvalid: boolean;
  onChange: (sections: ExamSection[]) => void;
}

export function SectionsField({ examType, sections, isInvalid, onChange }: SectionsFieldProps): ReactNode {
  const { t } = useTranslation('exams');
  const { formatSubject } = useFormatter();

  /** A `questionCount` of `null` removes the section. */
  function setSection(subjectId: string, questionCount: number | null): void {
    const otherSections = sections.filter((section) => section.subjectId !== subjectId);
    onChange(
      questionCount === null
        ? otherSections
        : sortBySubject([...otherSections, { subjectId, questionCount }]),
    );
  }

  return (
    <Field
      label={t('form.sections')}
      error={isInvalid ? t('form.invalidSections', { max: MAX_SECTION_QUESTION_COUNT }) : undefined}
    >
      <CardList>
        {listSubjects(examType).map(({ id, questionCount }) => {
          const section = sections.find(({ subjectId }) => subjectId === id);
          return (
            <Row key={id} gap="md">
              <PressableScale
                role="checkbox"
                aria-checked={Boolean(section)}
                onPress={() => setSection(id, section ? null : questionCount)}
                style={styles.checkbox}
              >
                <CheckMark isChecked={Boolean(section)} />
                <AppText variant="rowTitle" isFlexible>
                  {formatSubject(id)}
                </AppText>
              </PressableScale>
              {section && (
                <CountInput
                  aria-label={t('form.sectionQuestionCount', { subject: formatSubject(id) })}
                  value={section.questionCount || null}
                  isInvalid={isInvalid && !sectionSchema.safeParse(section).success}
                  onChange={(count) => setSection(id, count ?? 0)}
                />
              )}
            </Row>
          );
        })}
      </CardList>
    </Field>
  );
}

const styles = StyleSheet.create({
  checkbox: { flex: 1, minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
