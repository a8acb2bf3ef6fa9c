import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/theme';

const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;

export default StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -TARGET_PADDING,
    marginVertical: 2,
  },
  target: {padding: TARGET_PADDING},
  button: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
