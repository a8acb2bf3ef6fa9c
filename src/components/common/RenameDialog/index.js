import {useEffect, useRef, useState} from 'react';
import {TextInput, View} from 'react-native';
import {colors} from '../../../constants/theme';
import {
  countCharacters,
  getNameError,
  MAX_NAME_LENGTH,
} from '../../../utils/names';
import AppText from '../AppText';
import ConfirmDialog from '../ConfirmDialog';
import styles from './style';

/**
 * Edits the name of a project or a track.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string} props.title
 * @param {string} props.name The text that the field opens with.
 * @param {(name: string) => void} props.onRename Receives a valid, trimmed name.
 * @param {() => void} props.onClose Also called after `onRename`.
 */
export default function RenameDialog({isOpen, title, name, onRename, onClose}) {
  const inputRef = useRef(null);
  const [text, setText] = useState(name);
  const error = getNameError(text);

  useEffect(() => {
    if (isOpen) {
      setText(name);
    }
  }, [isOpen, name]);

  function submitName() {
    if (!error) {
      onRename(text.trim());
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={title}
      confirmLabel="Save"
      closesOnBackdrop={text === name}
      // Inside a modal, autoFocus opens no keyboard on Android.
      onShow={() => inputRef.current?.focus()}
      onConfirm={submitName}
      onClose={onClose}>
      <TextInput
        aria-label="Name"
        ref={inputRef}
        selectTextOnFocus
        keyboardAppearance="dark"
        returnKeyType="done"
        selectionColor={colors.accentStrong}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        style={[styles.input, error && styles.invalidInput]}
      />
      <View style={styles.footer}>
        <AppText
          accessibilityLiveRegion="polite"
          variant="caption"
          color={colors.danger}
          style={styles.error}>
          {error}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} isTabular>
          {countCharacters(text.trim())}/{MAX_NAME_LENGTH}
        </AppText>
      </View>
    </ConfirmDialog>
  );
}
