import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

/** Two times of over an hour, the meter and the tempo must fit 320 points. */
export const MAX_FONT_SCALE = 1.1;

export default StyleSheet.create({
  transport: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  readouts: {
    minHeight: 32 * MAX_FONT_SCALE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  time: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  tempo: {alignItems: 'flex-end'},
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  modeOn: {backgroundColor: colors.selectedCard},
  record: {borderWidth: 2, borderColor: colors.danger},
});
