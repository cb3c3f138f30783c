import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramSummary } from '@netrota/core/api/program';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { useFormatter, useLocale } from '../../hooks/useFormatter';

export function TopPriorityCard({
  studentId,
  summary: { topPriority },
}: {
  studentId: string;
  summary: ProgramSummary;
}): ReactNode {
  const { t } = useTranslation('program');
  const { formatNet } = useFormatter();
  const locale = useLocale();
  const navigation = useNavigation();
  if (!topPriority) return null;
  return (
    <Card variant="highlight" onPress={() => navigation.navigate('Priorities', { studentId })}>
      <Row gap="md">
        <IconTile icon={Target} color="highlight" />
        <Column isFlexible>
          <AppText variant="rowTitle">
            {t(topPriority.topicId ? 'priorities.topTopic' : 'priorities.topSubject')}
          </AppText>
          <AppText variant="caption">{getStudyItemName(topPriority, locale)}</AppText>
          <AppText variant="caption">
            {t('priorities.lossPerExam', { net: formatNet(topPriority.netLossPerExam) })}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} color="onSurfaceMuted" />
      </Row>
    </Card>
  );
}
