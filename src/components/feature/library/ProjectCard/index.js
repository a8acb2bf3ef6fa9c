import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {colors} from '../../../../constants/theme';
import {selectIsOnline} from '../../../../stores/slices/device/selectors';
import {selectProjectDurationMs} from '../../../../stores/slices/projects/selectors';
import {
  getOverallPercent,
  getStatusBadge,
  isRetryable,
  listProjectDetails,
} from '../../../../utils/projects/projectSummary';
import AppText from '../../../common/AppText';
import Badge from '../../../common/Badge';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import IconButton from '../../../common/IconButton';
import ProgressBar from '../../../common/ProgressBar';
import Tile from '../../../common/Tile';
import Touchable from '../../../common/Touchable';
import ProjectArtwork from '../ProjectArtwork';
import styles from './style';

// Below this window width, at the default text size, the title needs the room.
const MIN_WIDTH_FOR_ARTWORK = 350;

/**
 * A Library row. Its buttons are siblings, because a screen reader cannot reach
 * a button inside another. Each callback receives the project.
 */
function ProjectCard({project, nowMs, onOpen, onRetry, onShowActions}) {
  const {width, fontScale} = useWindowDimensions();
  const isOnline = useSelector(selectIsOnline);
  const durationMs = useSelector(state =>
    selectProjectDurationMs(state, project),
  );
  const badge = getStatusBadge(project);
  const details = listProjectDetails(project, {durationMs, isOnline, nowMs});
  const percent = getOverallPercent(project);
  const hasRetry = isRetryable(project);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[project.title, badge.label, ...details].join(', ')}
        onPress={() => onOpen(project)}
        onLongPress={() => onShowActions(project)}
        style={styles.summary}>
        {width / fontScale >= MIN_WIDTH_FOR_ARTWORK && (
          <Tile>
            <ProjectArtwork splitMode={project.splitMode} seed={project.id} />
          </Tile>
        )}
        <View style={styles.column}>
          <View style={styles.titleRow}>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              style={styles.title}>
              {project.title}
            </AppText>
            <Badge {...badge} />
          </View>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={hasRetry && styles.detailsBesideRetry}>
            {details.join(' · ')}
          </AppText>
          {percent !== null && (
            <View style={styles.progress}>
              <ProgressBar percent={percent} label="Split progress" />
            </View>
          )}
        </View>
      </Touchable>
      {hasRetry && (
        <Touchable
          aria-label={`Retry ${project.title}`}
          onPress={() => onRetry(project)}
          style={styles.retry}>
          <Icon name="refresh" size={16} color={colors.accent} />
          <AppText variant="captionStrong" color={colors.accent}>
            Retry
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="dots-vertical"
        label={`Options for ${project.title}`}
        size={22}
        color={colors.textSecondary}
        onPress={() => onShowActions(project)}
      />
    </Card>
  );
}

export default memo(ProjectCard);
