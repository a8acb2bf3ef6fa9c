import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {useLayoutWidth} from '../../../../hooks/useLayoutWidth';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import RowText from '../../../common/RowText';
import PreviewWaveform from '../../import/PreviewWaveform';
import styles, {WAVEFORM_HEIGHT} from './style';

function FilePreview({file, isArchive}) {
  const [width, handleLayout] = useLayoutWidth();
  if (isArchive) {
    return (
      <AppText
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        ellipsizeMode="middle">
        {file.name}
      </AppText>
    );
  }
  return (
    <View onLayout={handleLayout} style={styles.waveform}>
      {width > 0 && (
        <PreviewWaveform
          path={file.path}
          width={width}
          height={WAVEFORM_HEIGHT}
          color={colors.accent}
        />
      )}
    </View>
  );
}

/**
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../../../audio/export/runExport').ExportedFile} props.file
 * @param {boolean} props.isArchive
 */
export default function ReadyCard({title, file, isArchive}) {
  const isShortScreen = useIsShortScreen();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={!isShortScreen && styles.card}>
      <View style={styles.row}>
        <RowText title={title} />
        <Icon name="check-circle" size={20} color={colors.success} />
      </View>
      {!isShortScreen && <FilePreview file={file} isArchive={isArchive} />}
    </Card>
  );
}
