import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {colors} from '../../../../constants/theme';
import {useServices} from '../../../../context/ServicesContext';
import {deleteAllData} from '../../../../stores/slices/settings/thunks';
import ConfirmDialog from '../../../common/ConfirmDialog';
import LinkRow from '../../../common/LinkRow';
import {showToast} from '../../../common/ToastHost';

export default function DeleteAllDataRow() {
  const dispatch = useDispatch();
  const {diagnostics} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteData() {
    setIsConfirming(false);
    try {
      await dispatch(deleteAllData());
      showToast({tone: 'success', title: 'All data deleted'});
    } catch (error) {
      diagnostics.reportError(error);
      showToast({
        tone: 'error',
        title: "Some files couldn't be deleted",
        message: 'Restart Takeapart and try again.',
      });
    }
  }

  return (
    <>
      <LinkRow
        icon="delete-outline"
        color={colors.danger}
        title="Delete all data"
        description="Projects, recordings and settings"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Delete all data?"
        message={
          "This removes every project, recording and setting from this phone, and any copies on our server. It can't be undone.\n\nYour install ID, free plan usage and subscription stay as they are."
        }
        confirmLabel="Delete"
        onConfirm={deleteData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
