import type { HomeworkDetail } from '@netrota/core/api/schoolHomework';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StackedBar } from '../../../components/charts/Bars';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';

export function HomeworkSummary({ homework }: { homework: HomeworkDetail }): ReactNode {
  const { t } = useTranslation('school');
  const { formatRelativeDate } = useInstantFormatter();
  const navigation = useNavigation();
  const { id, slotId, lessonDate, title, details, dueDate, doneBy, students } = homework;
  const openForm = (): void =>
    navigation.navigate('HomeworkForm', {
      slotId,
      date: lessonDate,
      homework: { id, title, details, dueDate },
    });
  return (
    <>
      <Card variant="summary" gap="xs">
        <Row gap="xs" align="baseline">
          <AppText variant="display" color="onInverse">
            {doneBy.length}
          </AppText>
          <AppText color="onInverseMuted">{t('homework.doneOutOf', { total: students.length })}</AppText>
        </Row>
        <StackedBar
          segments={[
            { value: doneBy.length, color: 'highlight' },
            { value: students.length - doneBy.length, color: 'outline' },
          ]}
        />
      </Card>
      <Card gap="sm">
        <Row gap="md">
          <Column isFlexible>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption">{t('homework.dueOn', { date: formatRelativeDate(dueDate) })}</AppText>
          </Column>
          <IconButton
            variant="muted"
            icon={Pencil}
            accessibilityLabel={t('homework.edit')}
            onPress={openForm}
          />
        </Row>
        {details ? <AppText>{details}</AppText> : null}
      </Card>
    </>
  );
}
