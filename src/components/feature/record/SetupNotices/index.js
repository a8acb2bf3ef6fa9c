import {isPracticing} from '../../../../utils/mixer/practice';
import Notice from '../../../common/Notice';

/**
 * Explains why the take will not sound as the user has set things up.
 *
 * @param {{project: object, hasFeedbackRisk: boolean}} props
 */
export default function SetupNotices({project, hasFeedbackRisk}) {
  return (
    <>
      {hasFeedbackRisk && (
        <Notice
          tone="warning"
          title="The speaker would cause feedback"
          message="Connect headphones to hear yourself."
        />
      )}
      {isPracticing(project) && (
        <Notice
          title="Original speed and pitch"
          message="Practice settings don't apply while you record."
        />
      )}
    </>
  );
}
