import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Grade } from '@netrota/core/api/reportCards';
import { findGradeSubjectId } from '@netrota/core/domain/reportCards';
import { foldText } from '@netrota/core/domain/text';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/Card';
import { ProgressBar } from '../../components/charts/Bars';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { getSubjectAppearance, type SubjectAppearance } from '../../theme/subjectAppearance';

const OTHER_SUBJECT_APPEARANCE: SubjectAppearance = { icon: GraduationCap, color: 'neutral' };

function GradeRow({ grade, previousGrade }: { grade: Grade; previousGrade?: Grade }): ReactNode {
  const { t } = useTranslation('reportCards');
  const { formatNumber } = useFormatter();
  const subjectId = findGradeSubjectId(grade.subjectName);
  const appearance = subjectId ? getSubjectAppearance(subjectId) : OTHER_SUBJECT_APPEARANCE;
  const scores = (
    <View style={styles.scores}>
      <AppText variant="heading">{formatNumber(grade.score)}</AppText>
      {previousGrade && (
        <AppText variant="caption">
          {t('previousScore', { score: formatNumber(previousGrade.score) })}
        </AppText>
      )}
    </View>
  );
  return (
    <ListRow title={grade.subjectName} leading={<IconTile {...appearance} />} trailing={scores}>
      <View style={styles.bar}>
        <ProgressBar percent={grade.score} color={appearance.color} />
      </View>
    </ListRow>
  );
}

export function GradeList({
  grades,
  previousGrades,
}: {
  grades: Grade[];
  previousGrades: Grade[];
}): ReactNode {
  const previousGradesByName = new Map(previousGrades.map((grade) => [foldText(grade.subjectName), grade]));
  return (
    <CardList>
      {grades.map((grade) => (
        <GradeRow
          key={grade.subjectName}
          grade={grade}
          previousGrade={previousGradesByName.get(foldText(grade.subjectName))}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm },
  // One width for every row keeps the bars comparable.
  scores: { minWidth: 80, alignItems: 'flex-end' },
});
