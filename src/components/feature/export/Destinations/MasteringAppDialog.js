import {useServices} from '../../../../context/ServicesContext';
import Button from '../../../common/Button';
import Dialog from '../../../common/Dialog';
import {showToast} from '../../../common/ToastHost';

/** Explains how to get the mastering app. Its name and store link are optional settings. */
export default function MasteringAppDialog({isOpen, onClose}) {
  const {config, links} = useServices();
  const {name, storeUrl} = config.masteringApp;
  const appName = name || 'The mastering app';

  function openStorePage() {
    onClose();
    links.openUrl(storeUrl).catch(() =>
      showToast({
        tone: 'error',
        title: "Can't open the store",
        message: 'Search your app store for the app instead.',
      }),
    );
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={`${appName} isn't installed`}
      message="Get it from your app store, then come back and tap Send to mastering app. Your export stays ready."
      onClose={onClose}>
      {storeUrl !== '' && (
        <Button label="Get the app" onPress={openStorePage} />
      )}
      <Button variant="secondary" label="Not now" onPress={onClose} />
    </Dialog>
  );
}
