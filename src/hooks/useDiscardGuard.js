import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/**
 * While `hasUnsavedWork`, holds back leaving the screen, and any action passed
 * to `runAfterDiscard`, until the user confirms. Replacing the screen is how
 * saved work moves on, so that is let through.
 *
 * @returns {{runAfterDiscard: (action: () => void) => void, dialogProps: object}}
 *   `dialogProps` go to a ConfirmDialog.
 */
export function useDiscardGuard(hasUnsavedWork) {
  const navigation = useNavigation();
  const [pending, setPending] = useState(null);

  function runAfterDiscard(action) {
    if (hasUnsavedWork) {
      setPending({action, isConfirmed: false});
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

  return {
    runAfterDiscard,
    dialogProps: {
      isOpen: pending?.isConfirmed === false,
      onConfirm: () => setPending({...pending, isConfirmed: true}),
      onClose: () => setPending(null),
      // iOS cannot present the file picker while a modal is being dismissed.
      onHidden: () => pending?.isConfirmed && pending.action(),
    },
  };
}
