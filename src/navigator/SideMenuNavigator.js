import {createDrawerNavigator} from '@react-navigation/drawer';
import SideMenu from '../components/feature/menu/SideMenu';
import {useTakeRecovery} from '../hooks/record/useTakeRecovery';
import {useIncomingFiles} from '../hooks/import/useIncomingFiles';
import LibraryScreen from '../screens/Library/Library.screen';
import {Routes} from './config/routeName';

const Drawer = createDrawerNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: {width: 280},
  overlayAccessibilityLabel: 'Close menu',
};

function renderSideMenu({navigation}) {
  return <SideMenu navigation={navigation} />;
}

export default function SideMenuNavigator() {
  useIncomingFiles();
  useTakeRecovery();
  return (
    <Drawer.Navigator
      drawerContent={renderSideMenu}
      screenOptions={SCREEN_OPTIONS}>
      <Drawer.Screen name={Routes.Library} component={LibraryScreen} />
    </Drawer.Navigator>
  );
}
