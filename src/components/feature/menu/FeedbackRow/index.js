import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../../../context/ServicesContext';
import {selectInstallId} from '../../../../stores/slices/settings/selectors';
import {buildFeedbackUrl} from '../../../../utils/feedbackUrl';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import ConfirmDialog from '../../../common/ConfirmDialog';
import LinkRow from '../../../common/LinkRow';
import {showToast} from '../../../common/ToastHost';

/**
 * Opens the mail composer, or shows the address when there is no mail app.
 *
 * @param {{description?: string}} props
 */
export default function FeedbackRow({description}) {
  const {appInfo, clipboard, config, links} = useServices();
  const {supportEmail} = config;
  const installId = useSelector(selectInstallId);
  const [isAddressShown, setIsAddressShown] = useState(false);

  async function composeFeedback() {
    try {
      await links.openUrl(buildFeedbackUrl({supportEmail, appInfo, installId}));
    } catch {
      setIsAddressShown(true);
    }
  }

  function copyAddress() {
    clipboard.copyText(supportEmail);
    setIsAddressShown(false);
    showToast({tone: 'success', title: 'Address copied'});
  }

  return (
    <>
      <LinkRow
        icon="email-outline"
        title="Send feedback"
        description={description}
        onPress={composeFeedback}
      />
      <ConfirmDialog
        isOpen={isAddressShown}
        title="Write to us"
        message="No mail app is set up on this phone. Send your ideas and questions to this address."
        confirmLabel="Copy address"
        cancelLabel="Close"
        onConfirm={copyAddress}
        onClose={() => setIsAddressShown(false)}>
        <Card>
          <AppText variant="bodyStrong" isCentered selectable>
            {supportEmail}
          </AppText>
        </Card>
      </ConfirmDialog>
    </>
  );
}
