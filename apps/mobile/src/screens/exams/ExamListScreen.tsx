import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/headers/TabHeader';
import { IconButton } from '../../components/IconButton';
import { ExamList } from './ExamList';

/** The admin's Exams tab. */
export function ExamListScreen(): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const openExamForm = (): void => navigation.navigate('ExamForm', {});
  const createButton = (
    <IconButton variant="primary" icon={Plus} accessibilityLabel={t('create')} onPress={openExamForm} />
  );
  return (
    <ExamList
      header={<TabHeader title={t('common:tabs.exams')} action={createButton} />}
      emptyState={{
        message: t('empty.message'),
        action: { label: t('create'), icon: Plus, onPress: openExamForm },
      }}
    />
  );
}
