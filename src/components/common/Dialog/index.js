import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {colors, opacities} from '../../../constants/theme';
import AppText from '../AppText';
import styles from './style';

const FADE_MS = 160;

/**
 * A centered modal card with a title, a message and `children` below them.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {boolean} [props.closesOnBackdrop] False protects typed text.
 * @param {() => void} [props.onShow]
 * @param {() => void} props.onClose
 */
export default function Dialog({
  isOpen,
  title,
  message,
  closesOnBackdrop = true,
  onShow,
  onClose,
  children,
}) {
  return (
    <Modal
      isVisible={isOpen}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={opacities.backdrop}
      onModalShow={onShow}
      onBackdropPress={closesOnBackdrop ? onClose : undefined}
      onBackButtonPress={onClose}>
      {/* The modal's own avoidKeyboard has no effect on Android. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.dialog} onAccessibilityEscape={onClose}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && (
              <AppText color={colors.textSecondary}>{message}</AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
