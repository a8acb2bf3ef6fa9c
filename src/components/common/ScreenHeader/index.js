import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import AppText from '../AppText';
import IconButton from '../IconButton';
import styles from './style';

const EXIT_BUTTONS = {
  back: {icon: 'chevron-left', label: 'Back', size: 30},
  close: {icon: 'close', label: 'Close', size: 28},
};

/**
 * A button that leaves the screen, the title, and `children` as actions.
 *
 * @param {{title?: string, exit?: 'back' | 'close'}} props
 */
export default function ScreenHeader({title, exit = 'back', children}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exit]} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title && (
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
