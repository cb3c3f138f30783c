import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReportCardSummary } from '@netrota/core/api/reportCards';
import { AppText } from '../../components/AppText';
import { Card, CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../utils/joinDetails';

const SHOWN_GRADE_COUNT = 4;

export function LatestReportCard({
  studentId,
  summary: { latest },
}: {
  studentId: string;
  summary: ReportCardSummary;
}): ReactNode {
  const { t } = useTranslation('reportCards');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const studentName = useUser().children.find((child) => child.id === studentId)?.fullName;

  if (!latest) {
    return (
      <CardList>
        <ListRow
          title={t('empty.title')}
          subtitle={t('empty.message')}
          leading={<IconTile icon={GraduationCap} color="violet" />}
        />
      </CardList>
    );
  }
  return (
    <Card gap="sm" onPress={() => navigation.navigate('ReportCards', { studentId, studentName })}>
      <Row gap="sm">
        <AppText variant="rowTitle" isFlexible>
          {joinDetails(t('reportCard'), latest.term)}
        </AppText>
        <Icon icon={ChevronRight} color="onSurfaceMuted" />
      </Row>
      <Row gap="sm" justify="space-between">
        {latest.grades.slice(0, SHOWN_GRADE_COUNT).map(({ subjectName, score }) => (
          <Column key={subjectName} style={styles.grade}>
            <AppText variant="heading">{formatNumber(score)}</AppText>
            <AppText variant="caption" numberOfLines={1}>
              {subjectName}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grade: { flexShrink: 1, minWidth: '18%' } });
