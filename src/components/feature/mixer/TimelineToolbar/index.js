import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import IconButton from '../../../common/IconButton';
import Touchable from '../../../common/Touchable';
import {colors} from '../../../../constants/theme';
import {formatPosition} from '../../../../utils/mixer/format';
import {
  containsTime,
  MIN_VIEWPORT_SPAN_MS,
  zoomViewport,
} from '../../../../utils/mixer/viewport';
import styles from './style';

const ZOOM_FACTOR = 2;

/** The button equivalents of dragging the loop's handles and of pinching. */
export default function TimelineToolbar({timeline, loop, onEditLoop}) {
  const {viewport, positionMs, durationMs, spanMs, setViewport} = timeline;

  function zoomBy(factor) {
    const current = viewport.get();
    const anchorMs = containsTime(current, positionMs.get())
      ? positionMs.get()
      : (current.startMs + current.endMs) / 2;
    setViewport(zoomViewport(current, factor, anchorMs, durationMs));
  }

  return (
    <View style={styles.toolbar}>
      {loop && (
        <Touchable
          aria-label="Edit loop"
          onPress={onEditLoop}
          style={styles.loop}>
          <AppText
            variant="captionStrong"
            color={colors.accentSoft}
            isTabular
            numberOfLines={1}
            style={styles.loopText}>
            Loop {formatPosition(loop.startMs)} – {formatPosition(loop.endMs)}
          </AppText>
          <Icon name="chevron-right" size={18} color={colors.accentSoft} />
        </Touchable>
      )}
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        size={22}
        color={colors.textSecondary}
        disabled={spanMs >= durationMs}
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        size={22}
        color={colors.textSecondary}
        disabled={spanMs <= MIN_VIEWPORT_SPAN_MS}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}
