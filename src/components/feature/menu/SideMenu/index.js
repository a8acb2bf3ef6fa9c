import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {useServices} from '../../../../context/ServicesContext';
import {Routes} from '../../../../navigator/config/routeName';
import AppText from '../../../common/AppText';
import LinkRow from '../../../common/LinkRow';
import Screen from '../../../common/Screen';
import ScreenBody from '../../../common/ScreenBody';
import StemBars from '../../../common/StemBars';
import PlanSummary from '../../account/PlanSummary';
import FeedbackRow from '../FeedbackRow';
import styles from './style';

/** @param {{navigation: object}} props The drawer's navigation object. */
export default function SideMenu({navigation}) {
  const {appInfo} = useServices();

  function openScreen(routeName) {
    navigation.closeDrawer();
    navigation.navigate(routeName);
  }

  return (
    <View style={styles.menu}>
      <Screen>
        <ScreenBody
          footer={
            <AppText variant="small" color={colors.textSecondary}>
              Version {appInfo.version} ({appInfo.buildNumber})
            </AppText>
          }>
          <View style={styles.brand}>
            <StemBars height={32} />
            <AppText variant="headline">Takeapart</AppText>
          </View>
          <PlanSummary />
          <View style={styles.links}>
            <LinkRow
              icon="cog-outline"
              title="Settings"
              onPress={() => openScreen(Routes.Settings)}
            />
            <LinkRow
              icon="lightning-bolt-outline"
              title="Subscription"
              onPress={() => openScreen(Routes.Paywall)}
            />
            <FeedbackRow />
            <LinkRow
              icon="help-circle-outline"
              title="Help"
              onPress={() => openScreen(Routes.Help)}
            />
          </View>
        </ScreenBody>
      </Screen>
    </View>
  );
}
