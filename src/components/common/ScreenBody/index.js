import {ScrollView, View} from 'react-native';
import styles from './style';

/**
 * Scrolling content inside the gutters, above a `footer` that stays in view.
 *
 * @param {{footer?: import('react').ReactNode}} props
 */
export default function ScreenBody({footer, children}) {
  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}
