import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClassAverages, ExamTypeAverages, SubjectAverage } from '@netrota/core/api/analyticsClasses';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { ProgressBar } from '../../components/charts/Bars';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useGridCellWidth } from '../../hooks/useGridCellWidth';
import { SPACING } from '../../theme/metrics';
import { getSubjectAppearance } from '../../theme/subjectAppearance';

function SubjectCell({ subjectId, averageNet, questionCount }: SubjectAverage): ReactNode {
  const { formatNet, formatSubject } = useFormatter();
  const width = useGridCellWidth();
  return (
    <Column justify="flex-end" style={[styles.cell, { width }]}>
      <AppText variant="caption">{formatSubject(subjectId)}</AppText>
      <Column gap="xs">
        <Row gap="xs" align="baseline">
          <AppText variant="rowTitle">{formatNet(averageNet)}</AppText>
          <AppText variant="tiny" color="onSurfaceMuted">{`/ ${questionCount}`}</AppText>
        </Row>
        <ProgressBar
          percent={calculatePercent(averageNet, questionCount)}
          color={getSubjectAppearance(subjectId).color}
        />
      </Column>
    </Column>
  );
}

function ExamTypeSection({ examType, examCount, averageNet, subjects }: ExamTypeAverages): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatNet } = useFormatter();
  return (
    <>
      <Divider />
      <Row gap="sm">
        <Badge tone="highlight" label={examType} />
        <AppText variant="caption" isFlexible>
          {t('classes.averageCaption', { count: examCount })}
        </AppText>
        {averageNet !== null && <AppText variant="title">{formatNet(averageNet)}</AppText>}
      </Row>
      <Row align="stretch" isWrapping style={styles.grid}>
        {subjects.map((subject) => (
          <SubjectCell key={subject.subjectId} {...subject} />
        ))}
      </Row>
    </>
  );
}

export function ClassCard({ averages }: { averages: ClassAverages }): ReactNode {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const { classId, name, studentCount, examTypes } = averages;
  return (
    <Card gap="md" onPress={() => navigation.navigate('ClassAnalytics', { classId })}>
      <Row gap="sm">
        <AppText variant="heading" isFlexible>
          {name}
        </AppText>
        <AppText variant="caption">{t('studentCount', { count: studentCount })}</AppText>
        <Icon icon={ChevronRight} color="onSurfaceMuted" />
      </Row>
      {examTypes.map((section) => (
        <ExamTypeSection key={section.examType} {...section} />
      ))}
      {examTypes.length === 0 && <AppText variant="caption">{t('classes.noResults')}</AppText>}
    </Card>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
