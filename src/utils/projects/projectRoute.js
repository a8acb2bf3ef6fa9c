import {ProjectStatus} from '../../constants/project';
import {Routes} from '../../navigator/config/routeName';

/** The name of the route that shows `project` in its current status. */
export function getProjectRoute({status}) {
  return status === ProjectStatus.Ready
    ? Routes.Mixer
    : Routes.SeparationProgress;
}
