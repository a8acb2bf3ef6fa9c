import {View} from 'react-native';
import Button from '../Button';
import Dialog from '../Dialog';
import styles from './style';

/**
 * A Dialog that ends in a cancel and a confirm button. Other props go to Dialog.
 *
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.isDestructive]
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}) {
  return (
    <Dialog onClose={onClose} {...dialogProps}>
      {children}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={cancelLabel}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}
