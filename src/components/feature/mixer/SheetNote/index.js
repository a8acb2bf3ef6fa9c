import AppText from '../../../common/AppText';
import {colors} from '../../../../constants/theme';

/** A line of explanation between the cards of a sheet. */
export default function SheetNote({children}) {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {children}
    </AppText>
  );
}
