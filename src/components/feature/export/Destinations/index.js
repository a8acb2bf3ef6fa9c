import {useState} from 'react';
import {useServices} from '../../../../context/ServicesContext';
import Button from '../../../common/Button';
import {showToast} from '../../../common/ToastHost';
import MasteringAppDialog from './MasteringAppDialog';

/** Ignores presses while `sendFile` runs: copying a large file takes seconds. */
function DestinationButton({sendFile, failureTitle, ...buttonProps}) {
  const {diagnostics} = useServices();
  const [isSending, setIsSending] = useState(false);

  async function handlePress() {
    setIsSending(true);
    try {
      await sendFile();
    } catch (error) {
      diagnostics.reportError(error);
      showToast({
        tone: 'error',
        title: failureTitle,
        message: 'Try again, or close this screen and export again.',
      });
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Button isLoading={isSending} onPress={handlePress} {...buttonProps} />
  );
}

/** @param {{file: import('../../../../audio/export/runExport').ExportedFile}} props */
export default function Destinations({file}) {
  const {documents, sharing} = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function saveToFiles() {
    if (await documents.saveFile(file)) {
      showToast({tone: 'success', title: 'Saved to Files', message: file.name});
    }
  }

  async function sendToMasteringApp() {
    if (await sharing.isMasteringAppInstalled()) {
      await sharing.sendToMasteringApp(file);
    } else {
      setIsDialogOpen(true);
    }
  }

  return (
    <>
      <DestinationButton
        icon="export-variant"
        label="Share"
        sendFile={() => sharing.shareFile(file)}
        failureTitle="Couldn't share the file"
      />
      <DestinationButton
        variant="secondary"
        icon="folder-outline"
        label="Save to Files"
        sendFile={saveToFiles}
        failureTitle="Couldn't save the file"
      />
      <DestinationButton
        variant="secondary"
        icon="tune-vertical"
        label="Send to mastering app"
        sendFile={sendToMasteringApp}
        failureTitle="The mastering app didn't take the file"
      />
      <MasteringAppDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
