import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {readPreviewPeaks} from '../../../../audio/import';
import {colors} from '../../../../constants/theme';
import {useServices} from '../../../../context/ServicesContext';
import {useAsyncResult} from '../../../../hooks/useAsyncResult';
import {useLayoutWidth} from '../../../../hooks/useLayoutWidth';
import {formatByteSize, formatDuration} from '../../../../utils/format';
import {getFileExtension} from '../../../../utils/projects/titles';
import Badge from '../../../common/Badge';
import Card from '../../../common/Card';
import IconButton from '../../../common/IconButton';
import RenameDialog from '../../../common/RenameDialog';
import RowText from '../../../common/RowText';
import Waveform, {getBarCount} from '../../../common/Waveform';
import styles, {WAVEFORM_HEIGHT} from './style';

const SOURCE_BADGES = {
  shared: {icon: 'share-variant', label: 'Shared from another app'},
  recording: {icon: 'microphone', label: 'Just recorded'},
};

/** Draws a flat line until the peaks are decoded, or if only the server can decode them. */
function PreviewWaveform({path, width}) {
  const services = useServices();
  const barCount = getBarCount(width);
  const {value: peaks} = useAsyncResult(
    useCallback(
      signal => readPreviewPeaks(services, {path, barCount, signal}),
      [services, path, barCount],
    ),
  );
  return (
    <Waveform
      levels={Array.from(peaks ?? new Uint8Array(barCount), peak => peak / 255)}
      width={width}
      height={WAVEFORM_HEIGHT}
      color={peaks ? colors.accentSoft : colors.outline}
    />
  );
}

/**
 * @param {object} props
 * @param {import('../../../../hooks/useImportSelection').ImportSelection} props.selection
 * @param {{durationMs: number, sizeBytes: number}} props.audio
 * @param {(title: string) => void} props.onRename
 */
export default function FileCard({selection, audio, onRename}) {
  const [isRenaming, setIsRenaming] = useState(false);
  const [width, handleLayout] = useLayoutWidth();
  const sourceBadge = SOURCE_BADGES[selection.source];
  const details = [
    getFileExtension(selection.path),
    formatDuration(audio.durationMs),
    formatByteSize(audio.sizeBytes),
  ];

  return (
    <Card>
      {sourceBadge && (
        <View style={styles.row}>
          <Badge color={colors.accentSoft} {...sourceBadge} />
        </View>
      )}
      <View style={styles.row}>
        <RowText
          title={selection.title}
          description={details.filter(Boolean).join(' · ')}
        />
        <IconButton
          icon="pencil-outline"
          label="Edit title"
          size={22}
          color={colors.textSecondary}
          onPress={() => setIsRenaming(true)}
          style={styles.editButton}
        />
      </View>
      <View onLayout={handleLayout} style={styles.waveform}>
        {width > 0 && <PreviewWaveform path={selection.path} width={width} />}
      </View>
      <RenameDialog
        isOpen={isRenaming}
        title="Name this project"
        name={selection.title}
        onRename={onRename}
        onClose={() => setIsRenaming(false)}
      />
    </Card>
  );
}
