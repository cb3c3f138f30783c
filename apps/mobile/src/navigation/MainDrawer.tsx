import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { DrawerContent } from './DrawerContent';
import { RoleTabs } from './RoleTabs';
import type { DrawerParamList } from './routes';
import { SessionEffects } from './SessionEffects';

const Drawer = createDrawerNavigator<DrawerParamList>();

export function MainDrawer(): ReactNode {
  return (
    <>
      <SessionEffects />
      <Drawer.Navigator
        drawerContent={(props) => <DrawerContent {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: '80%', overflow: 'hidden' },
        }}
      >
        <Drawer.Screen name="Tabs" component={RoleTabs} />
      </Drawer.Navigator>
    </>
  );
}
