import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/common/ToastHost';
import {StopReason} from '../../constants/recording';
import {useServices} from '../../context/ServicesContext';
import {Routes} from '../../navigator/config/routeName';
import {recordTake} from '../../stores/slices/recording/thunks';
import {
  getOutcomeNotice,
  MICROPHONE_FAILURE_NOTICE,
  SAVE_FAILURE_NOTICE,
} from '../../utils/record/notices';
import {useQuotaGate} from '../account/useQuotaGate';

/** An interrupted take keeps the screen open, so that its notice outlasts a call. */
function shouldLeaveScreen({stopReason, savedTake}) {
  return Boolean(
    stopReason === StopReason.ScreenClosed ||
    savedTake?.file ||
    (savedTake && stopReason === StopReason.Requested),
  );
}

/** Waits for focus, because a shared file can open Import over this screen. */
function useExitAfterTake(outcome) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !shouldLeaveScreen(outcome)) {
      return;
    }
    if (outcome.notice) {
      showToast(outcome.notice);
    }
    const file = outcome.savedTake?.file;
    if (file) {
      navigation.popTo(Routes.Import, {file, source: 'recording'});
    } else {
      navigation.goBack();
    }
  }, [navigation, isFocused, outcome]);
}

/**
 * The Record screen's actions, with the notice that the latest one produced.
 * Closing the screen during a take saves the take first.
 *
 * @param {object} takeFields As `recordTake` takes them.
 */
export function useTakeRecorder(session, takeFields) {
  const dispatch = useDispatch();
  const {diagnostics} = useServices();
  const runWithinQuota = useQuotaGate();
  const [hasTake, setHasTake] = useState(false);
  const [outcome, setOutcome] = useState({});

  usePreventRemove(hasTake, () => session.stop(StopReason.ScreenClosed));
  useExitAfterTake(outcome);

  async function arm() {
    setOutcome({});
    if (!(await session.arm())) {
      setOutcome({notice: MICROPHONE_FAILURE_NOTICE});
    }
  }

  async function runTake() {
    // A second tap can arrive before the button has rendered as Stop.
    if (session.hasTake()) {
      return;
    }
    setHasTake(true);
    setOutcome({});
    try {
      const result = await dispatch(recordTake(session, takeFields));
      setOutcome({...result, notice: getOutcomeNotice(result)});
    } catch (error) {
      diagnostics.reportError(error);
      setOutcome({notice: SAVE_FAILURE_NOTICE});
    }
    setHasTake(false);
  }

  return {
    hasTake,
    notice: shouldLeaveScreen(outcome) ? null : outcome.notice,
    arm,
    disarm: session.disarm,
    startTake: () => runWithinQuota('recording', runTake),
    stopTake: () => session.stop(StopReason.Requested),
  };
}
