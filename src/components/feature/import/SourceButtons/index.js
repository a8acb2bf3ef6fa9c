import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import TouchableCard from '../../../common/TouchableCard';
import styles from './style';

function SourceButton({icon, label, ...cardProps}) {
  return (
    <TouchableCard aria-label={label} style={styles.button} {...cardProps}>
      <Icon name={icon} size={26} color={colors.accentSoft} />
      <AppText variant="bodyStrong" isCentered>
        {label}
      </AppText>
    </TouchableCard>
  );
}

/** @param {{disabled: boolean, onPickFile: () => void, onRecord: () => void}} props */
export default function SourceButtons({disabled, onPickFile, onRecord}) {
  return (
    <View style={styles.row}>
      <SourceButton
        icon="folder-music-outline"
        label="Files"
        disabled={disabled}
        onPress={onPickFile}
      />
      <SourceButton
        icon="microphone-outline"
        label="New recording"
        disabled={disabled}
        onPress={onRecord}
      />
    </View>
  );
}
