import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserFilter } from '@netrota/core/api/people';
import { TabHeader } from '../../components/headers/TabHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabParamList } from '../../navigation/routes';
import { ClassList } from './classes/ClassList';
import { UserFilterBar } from './list/UserFilterBar';
import { UserList } from './list/UserList';

const SEGMENTS = ['users', 'classes'] as const;

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<UserFilter>({});
  const { params } = useRoute<RouteProp<TabParamList, 'People'>>();
  const segment = params?.segment ?? 'users';
  const showsUsers = segment === 'users';

  const actions = (
    <>
      <IconButton
        icon={ListChecks}
        accessibilityLabel={t('selection.title')}
        onPress={() => navigation.navigate('StudentSelection', { classId: filter.classId })}
      />
      <IconButton
        icon={FileUp}
        accessibilityLabel={t('importRoster')}
        onPress={() => navigation.navigate('RosterImport')}
      />
      <IconButton
        variant="primary"
        icon={Plus}
        accessibilityLabel={t(showsUsers ? 'addUser' : 'classes.add')}
        onPress={() => navigation.navigate(showsUsers ? 'UserForm' : 'ClassForm', {})}
      />
    </>
  );
  const header = (
    <>
      <TabHeader title={t('common:tabs.people')} action={actions} />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.dispatch(CommonActions.setParams({ segment: value }))}
      />
      {showsUsers && <UserFilterBar filter={filter} onChange={setFilter} />}
    </>
  );
  return (
    <Screen header={header}>
      {showsUsers ? <UserList filter={filter} onClearFilter={() => setFilter({})} /> : <ClassList />}
    </Screen>
  );
}
