import {useCallback, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useDispatch} from 'react-redux';
import {ProjectStatus} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {useAsyncResult} from '../../../../hooks/useAsyncResult';
import {useQuotaGate} from '../../../../hooks/account/useQuotaGate';
import {stemRestoreRequested} from '../../../../stores/slices/projects';
import {
  detectMissingStems,
  duplicateProject,
} from '../../../../stores/slices/projects/thunks';
import {
  describeInsufficientSpace,
  InsufficientSpaceError,
} from '../../../../utils/freeSpace';
import AppText from '../../../common/AppText';
import Row from '../../../common/Row';
import Sheet from '../../../common/Sheet';
import {showToast} from '../../../common/ToastHost';
import Touchable from '../../../common/Touchable';

const DUPLICATION_PROBLEM = {
  title: "Couldn't duplicate this project",
  message: 'No copy was made. Try again.',
};

function ActionRow({isBusy = false, onPress, ...rowProps}) {
  return (
    <Touchable
      aria-label={rowProps.title}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}>
      <Row {...rowProps}>
        {isBusy && <ActivityIndicator color={colors.text} />}
      </Row>
    </Touchable>
  );
}

function useDuplication() {
  const dispatch = useDispatch();
  const [isDuplicating, setIsDuplicating] = useState(false);

  async function startDuplication(projectId) {
    setIsDuplicating(true);
    showToast({icon: 'content-copy', title: 'Making a copy…'});
    try {
      const {title} = await dispatch(duplicateProject(projectId));
      showToast({tone: 'success', title: 'Project duplicated', message: title});
    } catch (error) {
      const problem =
        error instanceof InsufficientSpaceError
          ? describeInsufficientSpace(error)
          : DUPLICATION_PROBLEM;
      showToast({tone: 'error', ...problem});
    } finally {
      setIsDuplicating(false);
    }
  }

  return {isDuplicating, startDuplication};
}

/** Takes the props of ProjectActions. */
export default function ActionSheet({project, panel, onPanelChange, onOpen}) {
  const dispatch = useDispatch();
  const runWithinQuota = useQuotaGate();
  const {isDuplicating, startDuplication} = useDuplication();
  const {value: hasMissingStems} = useAsyncResult(
    useCallback(
      () => dispatch(detectMissingStems(project.id)),
      [dispatch, project],
    ),
  );
  const isReady = project.status === ProjectStatus.Ready;

  const closeAndRun = action => () => {
    onPanelChange(null);
    action();
  };
  const restoreStems = () =>
    dispatch(stemRestoreRequested({projectId: project.id}));

  return (
    <Sheet isOpen={panel === 'menu'} onClose={() => onPanelChange(null)}>
      <AppText role="heading" variant="title">
        {project.title}
      </AppText>
      <ActionRow
        icon="play-circle-outline"
        title="Open"
        onPress={closeAndRun(() => onOpen(project))}
      />
      <ActionRow
        icon="pencil-outline"
        title="Rename"
        onPress={() => onPanelChange('rename')}
      />
      {isReady && hasMissingStems && (
        <ActionRow
          icon="refresh"
          title="Split again"
          description="Brings back the missing stems. Your takes and mix stay."
          onPress={closeAndRun(() => runWithinQuota('split', restoreStems))}
        />
      )}
      {isReady && (
        <ActionRow
          icon="content-copy"
          title="Duplicate"
          isBusy={isDuplicating}
          onPress={closeAndRun(() => startDuplication(project.id))}
        />
      )}
      {/* Deleting the original during a copy would lose both. */}
      <ActionRow
        icon="trash-can-outline"
        title="Delete"
        color={colors.danger}
        isBusy={isDuplicating}
        onPress={() => onPanelChange('delete')}
      />
    </Sheet>
  );
}
