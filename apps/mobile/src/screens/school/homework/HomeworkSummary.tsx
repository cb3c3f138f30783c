import type { HomeworkDetail } from '@netrota/core/api/schoolHomework';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ProgressCard } from '../../../components/ProgressCard';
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
      <ProgressCard
        doneCount={doneBy.length}
        totalCount={students.length}
        caption={t('homework.doneOutOf', { total: students.length })}
      />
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
