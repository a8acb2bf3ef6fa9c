import {useState} from 'react';
import {colors} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import RowText from '../../../common/RowText';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** @param {{question: string, answer: string}} props */
export default function HelpTopic({question, answer}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}>
        <RowText title={question} />
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={isExpanded ? colors.accent : colors.textSecondary}
        />
      </Touchable>
      {isExpanded && (
        <AppText color={colors.textSecondary} style={styles.answer}>
          {answer}
        </AppText>
      )}
    </Card>
  );
}
