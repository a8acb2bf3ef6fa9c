import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ToastHost from './components/common/ToastHost';
import CrashBoundary from './components/feature/app/CrashBoundary';
import StoreProvider from './components/feature/app/StoreProvider';
import {ServicesContext} from './context/ServicesContext';
import RootNavigator from './navigator/RootNavigator';

/** @param {{services: import('./services').Services}} props */
export default function App({services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <StoreProvider>
            <CrashBoundary onError={services.diagnostics.reportError}>
              <RootNavigator />
            </CrashBoundary>
          </StoreProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
