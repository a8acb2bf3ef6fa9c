import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/**
 * While `hasUnsavedWork`, defers leaving the screen, and any action passed to
 * `runAfterDiscard`, until the user confirms. A REPLACE action follows a save,
 * so it is not deferred.
 *
 * @returns {{runAfterDiscard: (action: () => void) => void, dialogProps: object}}
 *   `dialogProps` go to a ConfirmDialog.
 */
export function useDiscardGuard(hasUnsavedWork, onDiscard) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  function runAfterDiscard(action) {
    if (hasUnsavedWork) {
      setPendingAction(() => action);
    } else {
      action();
    }
  }

  usePreventRemove(hasUnsavedWork, ({data}) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (data.action.type === 'REPLACE') {
      leaveScreen();
    } else {
      runAfterDiscard(leaveScreen);
    }
  });

  function confirmDiscard() {
    // A second tap can land while the dialog fades.
    if (pendingAction) {
      setPendingAction(null);
      onDiscard();
      pendingAction();
    }
  }

  return {
    runAfterDiscard,
    dialogProps: {
      isOpen: pendingAction !== null,
      onConfirm: confirmDiscard,
      onClose: () => setPendingAction(null),
    },
  };
}
