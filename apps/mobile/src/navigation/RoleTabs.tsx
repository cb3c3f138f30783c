import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUser } from '../hooks/useUser';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabDefinitions';

const Tabs = createBottomTabNavigator<TabParamList>();

export function RoleTabs(): ReactNode {
  const tabs = TABS_BY_ROLE[useUser().role];
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
