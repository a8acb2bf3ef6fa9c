import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import StemBars from '../../../common/StemBars';
import styles from './style';

const BENEFITS = [
  'Unlimited splits, any length',
  'Unlimited recordings',
  'Cancel any time and keep your projects',
];

/**
 * The top of the Paywall. On a short screen it keeps only the title and the
 * message, so that the prices are in view.
 *
 * @param {{title: string, message: string}} props
 */
export default function Benefits({title, message}) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        {!isShortScreen && <StemBars height={88} />}
        <AppText
          role="heading"
          variant={isShortScreen ? 'headline' : 'display'}
          isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {!isShortScreen &&
        BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" size={22} color={colors.accent} />
            <AppText style={styles.benefitText}>{benefit}</AppText>
          </View>
        ))}
    </View>
  );
}
