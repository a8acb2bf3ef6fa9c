import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

const RETRY_WIDTH = 72;

export default StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  summary: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  column: {flex: 1, gap: 2, paddingVertical: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  title: {flex: 1},
  detailsBesideRetry: {marginRight: RETRY_WIDTH},
  progress: {marginTop: spacing.xs},
  retry: {
    position: 'absolute',
    right: sizes.touchTarget,
    bottom: 0,
    minWidth: RETRY_WIDTH,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
