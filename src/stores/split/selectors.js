import {ProjectStatus} from '../../constants/project';
import {selectIsOnline} from '../slices/device/selectors';
import {selectProjects} from '../slices/projects/selectors';

const TRANSFER_STATUSES = [ProjectStatus.Uploading, ProjectStatus.Downloading];

/** Whether a split is sending or receiving audio now. */
export const selectIsTransferring = state =>
  selectIsOnline(state) &&
  selectProjects(state).some(
    ({status, isRetrying}) => TRANSFER_STATUSES.includes(status) && !isRetrying,
  );
