import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import ProgressBar from '../../../common/ProgressBar';
import RowText from '../../../common/RowText';
import styles from './style';

/** @param {{title: string, percent: number}} props */
export default function ExportProgress({title, percent}) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RowText
          title={title}
          description="Keep the app open until it's done."
        />
        <AppText variant="label" color={colors.accent} isTabular>
          {percent}%
        </AppText>
      </View>
      <ProgressBar label={title} percent={percent} />
    </Card>
  );
}
