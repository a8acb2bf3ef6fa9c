import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {discardUnreadableState} from '../../../../stores/recovery';
import Button from '../../../common/Button';
import ConfirmDialog from '../../../common/ConfirmDialog';
import EmptyState from '../../../common/EmptyState';
import Screen from '../../../common/Screen';
import ScreenBody from '../../../common/ScreenBody';

/** @param {{onReload: () => void}} props */
export default function UnreadableStateView({onReload}) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseLibrary() {
    await dispatch(discardUnreadableState());
    onReload();
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="folder-alert-outline"
          title="We can't open your library"
          message="Nothing has been changed or deleted. Try again, and if that doesn't help, restart your phone or update Takeapart.">
          <Button label="Try again" onPress={onReload} />
          <Button
            variant="secondary"
            label="Start a new library"
            onPress={() => setIsConfirming(true)}
          />
        </EmptyState>
      </ScreenBody>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Erase your old library?"
        message="Its projects and recordings will be removed from this phone. This can't be undone."
        confirmLabel="Erase"
        onConfirm={eraseLibrary}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
