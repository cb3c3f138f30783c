import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassSummary } from '@netrota/core/api/classes';
import type { ExamTrack } from '@netrota/core/domain/curriculum';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useClasses } from '../../../hooks/queries/useClasses';
import type { ColorName } from '../../../theme/colors';
import { joinDetails } from '../../../utils/joinDetails';

const TRACK_COLORS: Record<ExamTrack, ColorName> = { LGS: 'teal', YKS: 'violet' };

export function ClassList(): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const classesQuery = useClasses();

  function renderClass({ id, name, examTrack, studentCount, teacherIds }: ClassSummary): ReactNode {
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(
          t('classes.studentCount', { count: studentCount }),
          t('classes.teacherCount', { count: teacherIds.length }),
        )}
        leading={<IconTile icon={Users} color={TRACK_COLORS[examTrack]} />}
        badge={<Badge tone="neutral" label={examTrack} />}
        onPress={() => navigation.navigate('ClassDetail', { classId: id })}
      />
    );
  }

  const empty = (
    <EmptyState
      icon={School}
      title={t('classes.emptyTitle')}
      message={t('classes.emptyMessage')}
      action={{ label: t('classes.add'), icon: Plus, onPress: () => navigation.navigate('ClassForm', {}) }}
    />
  );
  return (
    <QueryView query={classesQuery} skeleton={['rows']}>
      {({ items }) => (
        <ScreenList items={items} getKey={({ id }) => id} renderItem={renderClass} empty={empty} />
      )}
    </QueryView>
  );
}
