import AppText from '../AppText';
import styles from './style';

/** The small heading above a group of cards. */
export default function SectionTitle({children}) {
  return (
    <AppText role="heading" variant="captionStrong" style={styles.title}>
      {children}
    </AppText>
  );
}
