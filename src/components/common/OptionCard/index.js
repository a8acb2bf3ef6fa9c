import RadioMark from '../RadioMark';
import RowText from '../RowText';
import Tile from '../Tile';
import TouchableCard from '../TouchableCard';
import styles from './style';

/**
 * One choice of a radio group. Other props go to TouchableCard.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.artwork Drawn in the leading Tile.
 * @param {string} props.title
 * @param {string} props.description
 * @param {boolean} props.isSelected
 */
export default function OptionCard({
  artwork,
  title,
  description,
  isSelected,
  ...cardProps
}) {
  return (
    <TouchableCard
      role="radio"
      aria-label={`${title}. ${description}`}
      aria-checked={isSelected}
      isSelected={isSelected}
      style={styles.card}
      {...cardProps}>
      <Tile>{artwork}</Tile>
      <RowText title={title} description={description} />
      <RadioMark isSelected={isSelected} />
    </TouchableCard>
  );
}
