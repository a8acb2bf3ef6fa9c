import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {colors} from '../constants/theme';
import ExportScreen from '../screens/Export/Export.screen';
import HelpScreen from '../screens/Help/Help.screen';
import ImportScreen from '../screens/Import/Import.screen';
import MixerScreen from '../screens/Mixer/Mixer.screen';
import PaywallScreen from '../screens/Paywall/Paywall.screen';
import RecordScreen from '../screens/Record/Record.screen';
import SeparationProgressScreen from '../screens/SeparationProgress/SeparationProgress.screen';
import SettingsScreen from '../screens/Settings/Settings.screen';
import {Routes} from './config/routeName';
import SideMenuNavigator from './SideMenuNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.sheet,
  },
};

// The iOS back swipe would take the drags of faders and loop handles.
const MIXER_OPTIONS = {gestureEnabled: false};

export default function RootNavigator() {
  const prefersReducedMotion = useReducedMotion();
  const getScreenOptions = animation => ({
    headerShown: false,
    animation: prefersReducedMotion ? 'fade' : animation,
  });

  // Tasks slide up but are not native modals, which would cover sheets and
  // toasts on iOS.
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={getScreenOptions('default')}>
          <Stack.Screen name={Routes.Home} component={SideMenuNavigator} />
          <Stack.Screen
            name={Routes.SeparationProgress}
            component={SeparationProgressScreen}
          />
          <Stack.Screen
            name={Routes.Mixer}
            component={MixerScreen}
            options={MIXER_OPTIONS}
          />
          <Stack.Screen name={Routes.Settings} component={SettingsScreen} />
          <Stack.Screen name={Routes.Help} component={HelpScreen} />
          <Stack.Group screenOptions={getScreenOptions('slide_from_bottom')}>
            <Stack.Screen name={Routes.Import} component={ImportScreen} />
            <Stack.Screen name={Routes.Record} component={RecordScreen} />
            <Stack.Screen name={Routes.Export} component={ExportScreen} />
            <Stack.Screen name={Routes.Paywall} component={PaywallScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
