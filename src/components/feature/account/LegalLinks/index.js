import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {useServices} from '../../../../context/ServicesContext';
import AppText from '../../../common/AppText';
import {showToast} from '../../../common/ToastHost';
import Touchable from '../../../common/Touchable';
import styles from './style';

function LegalLink({label, url}) {
  const {links} = useServices();

  async function openPage() {
    try {
      await links.openUrl(url);
    } catch {
      showToast({tone: 'error', title: "Can't open this page", message: url});
    }
  }

  return (
    <Touchable role="link" onPress={openPage} style={styles.link}>
      <AppText
        variant="small"
        color={colors.textSecondary}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The renewal statement and legal links that both stores require. */
export default function LegalLinks() {
  const {config} = useServices();
  return (
    <View style={styles.row}>
      <AppText variant="small" color={colors.textSecondary}>
        Renews until cancelled
      </AppText>
      <LegalLink label="Terms" url={config.termsUrl} />
      <LegalLink label="Privacy" url={config.privacyUrl} />
    </View>
  );
}
