import {StyleSheet} from 'react-native';
import {
  colors,
  radii,
  sizes,
  spacing,
  withOpacity,
} from '../../../../constants/theme';

const BUTTON_WIDTH = 38;

export default StyleSheet.create({
  lane: {
    paddingBottom: 3,
    borderTopWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.lane,
    overflow: 'hidden',
  },
  selected: {backgroundColor: colors.selectedLane},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: sizes.gutter,
  },
  name: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.xs,
  },
  nameText: {flex: 1},
  nameLabel: {fontSize: 14},
  readout: {textAlign: 'right'},
  buttonTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  button: {
    width: BUTTON_WIDTH,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.control,
  },
  panRow: {
    gap: spacing.sm,
    paddingRight: sizes.gutter - (sizes.touchTarget - BUTTON_WIDTH) / 2,
  },
  panTitle: {marginRight: spacing.xs},
  panReadout: {minWidth: 40},
  missing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: withOpacity(colors.warning, 0.1),
  },
});
