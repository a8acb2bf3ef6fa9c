import {ActivityIndicator} from 'react-native';
import {colors} from '../../../../constants/theme';
import {
  SUPPORTED_FORMATS_TEXT,
  UNREADABLE_FILE_PROBLEM,
} from '../../../../utils/projects/importProblems';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Notice from '../../../common/Notice';
import FileCard from '../FileCard';
import styles from './style';

/**
 * Shows the file to import, or why there is none. Other props go to FileCard.
 *
 * @param {{status: 'empty' | 'reading' | 'unreadable' | 'ready'}} props
 */
export default function SelectedFile({status, ...fileCardProps}) {
  switch (status) {
    case 'ready':
      return <FileCard {...fileCardProps} />;
    case 'unreadable':
      return <Notice tone="error" {...UNREADABLE_FILE_PROBLEM} />;
    case 'reading':
      return (
        <Card aria-busy style={styles.placeholder}>
          <ActivityIndicator color={colors.accentSoft} />
          <AppText variant="bodyStrong">Reading your file…</AppText>
        </Card>
      );
    default:
      return (
        <Card style={[styles.placeholder, styles.empty]}>
          <AppText variant="bodyStrong" isCentered>
            Choose a file, or record one
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} isCentered>
            {SUPPORTED_FORMATS_TEXT}, of any length. You can also share audio
            here from other apps.
          </AppText>
        </Card>
      );
  }
}
