import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  SplitMode,
  STEM_TYPES_BY_SPLIT_MODE,
} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {useImportProblem} from '../../../../hooks/import/useImportProblem';
import {useQuotaGate} from '../../../../hooks/account/useQuotaGate';
import {
  selectFreeSplitsLeft,
  selectIsSubscribed,
} from '../../../../stores/slices/account/selectors';
import {selectIsOnline} from '../../../../stores/slices/device/selectors';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Notice from '../../../common/Notice';
import EstimateDialog from '../EstimateDialog';

const ESTIMATE_THRESHOLD_MS = 30 * 60 * 1000;

function selectQuotaText(state) {
  const splitsLeft = selectFreeSplitsLeft(state);
  if (selectIsSubscribed(state)) {
    return 'Splits are unlimited on your plan';
  }
  if (splitsLeft === 0) {
    return 'No free splits left. Subscribe to split this one.';
  }
  return splitsLeft === 1
    ? 'Uses your last free split'
    : `Uses 1 of your ${splitsLeft} free splits`;
}

function FooterNote({problem, isSplit}) {
  const isOnline = useSelector(selectIsOnline);
  const quotaText = useSelector(selectQuotaText);
  if (problem) {
    return <Notice tone="error" {...problem} />;
  }
  return (
    <>
      {isSplit && !isOnline && (
        <Notice
          icon="cloud-off-outline"
          title="You're offline"
          message="We'll start once you reconnect."
        />
      )}
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {isSplit ? quotaText : 'Free, and it never leaves your phone'}
      </AppText>
    </>
  );
}

/**
 * The Import screen's main action. A split passes the quota and, for a long
 * file, the estimate before `onImport` is called.
 *
 * @param {object} props
 * @param {object} [props.audio] The inspected file; absent disables the action.
 * @param {string} props.splitMode
 * @param {number | null} props.percent Of the running import.
 * @param {() => void} props.onImport
 */
export default function ImportFooter({audio, splitMode, percent, onImport}) {
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  const runWithinQuota = useQuotaGate();
  const problem = useImportProblem(audio, splitMode);
  const isSplit = splitMode !== SplitMode.None;

  function requestSplit() {
    const isLong = audio.durationMs > ESTIMATE_THRESHOLD_MS;
    runWithinQuota('split', isLong ? () => setIsEstimateOpen(true) : onImport);
  }

  function confirmEstimate() {
    setIsEstimateOpen(false);
    onImport();
  }

  const splitLabel = `Split into ${STEM_TYPES_BY_SPLIT_MODE[splitMode].length} stems`;
  const originalLabel =
    percent === null ? 'Open in Mixer' : `Preparing ${percent}%`;

  return (
    <>
      <FooterNote problem={problem} isSplit={isSplit} />
      <Button
        label={isSplit ? splitLabel : originalLabel}
        disabled={!audio || problem !== null}
        isLoading={percent !== null}
        onPress={isSplit ? requestSplit : onImport}
      />
      {audio && (
        <EstimateDialog
          audio={audio}
          isOpen={isEstimateOpen}
          onConfirm={confirmEstimate}
          onClose={() => setIsEstimateOpen(false)}
        />
      )}
    </>
  );
}
