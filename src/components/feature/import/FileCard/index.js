import {useState} from 'react';
import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {useLayoutWidth} from '../../../../hooks/useLayoutWidth';
import {formatByteSize, formatDuration} from '../../../../utils/format';
import {getFileExtension} from '../../../../utils/projects/titles';
import Badge from '../../../common/Badge';
import Card from '../../../common/Card';
import IconButton from '../../../common/IconButton';
import RenameDialog from '../../../common/RenameDialog';
import RowText from '../../../common/RowText';
import PreviewWaveform from '../PreviewWaveform';
import styles, {WAVEFORM_HEIGHT} from './style';

const SOURCE_BADGES = {
  shared: {icon: 'share-variant', label: 'Shared from another app'},
  recording: {icon: 'microphone', label: 'Just recorded'},
};

/**
 * @param {object} props
 * @param {import('../../../../hooks/import/useImportSelection').ImportSelection} props.selection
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
        {width > 0 && (
          <PreviewWaveform
            path={selection.path}
            width={width}
            height={WAVEFORM_HEIGHT}
          />
        )}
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
