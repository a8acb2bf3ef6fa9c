import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {BackHandler, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {opacities, sizes, spacing} from '../../../constants/theme';
import styles from './style';

// A drag must be clearly vertical to move the sheet, so that sliders and
// horizontal lists inside it keep their own drags.
const ACTIVE_OFFSET_Y = [-10, 10];
const FAIL_OFFSET_X = [-8, 8];

// VoiceOver skips only the siblings of a modal view, here the screen behind.
function Container({children}) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.backdrop}
      accessibilityLabel="Close panel"
      accessibilityHint={null}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({style}) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet as tall as its content, which scrolls when it does not fit.
 * `onClose` reports a drag down, a backdrop tap or Android's back button.
 * Children render in a portal outside the screen, so they cannot use its route.
 *
 * @param {{isOpen: boolean, onClose: () => void}} props
 */
export default function Sheet({isOpen, onClose, children}) {
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  // The portal is above the navigator, so it would cover a pushed screen.
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (isVisible) {
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [isVisible, onClose]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top + sizes.touchTarget}
      activeOffsetY={ACTIVE_OFFSET_Y}
      failOffsetX={FAIL_OFFSET_X}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      stackBehavior="push"
      onDismiss={handleDismiss}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          onAccessibilityEscape={onClose}
          style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
