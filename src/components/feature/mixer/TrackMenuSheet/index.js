import LinkRow from '../../../common/LinkRow';
import Row from '../../../common/Row';
import Sheet from '../../../common/Sheet';
import {showToast} from '../../../common/ToastHost';
import Touchable from '../../../common/Touchable';
import {colors} from '../../../../constants/theme';
import {getTrackAppearance} from '../../../../constants/tracks';
import {Panel} from '../panels';
import SheetHeader from '../SheetHeader';

/** Every track can be renamed; only a take can be moved, trimmed or deleted. */
export default function TrackMenuSheet({
  track,
  editor,
  isOpen,
  onClose,
  onOpenPanel,
}) {
  const {icon, color} = getTrackAppearance(track);

  function deleteTake() {
    onClose();
    editor.editTrack(track, 'deletion', {isDeleted: true});
    showToast({
      icon: 'trash-can-outline',
      title: 'Take deleted',
      message: 'Undo brings it back until you close this project.',
    });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        icon={icon}
        color={color}
        title={track.name}
        onClose={onClose}
      />
      <LinkRow
        icon="pencil-outline"
        title="Rename"
        onPress={() => onOpenPanel(Panel.Rename)}
      />
      {track.kind === 'recording' && (
        <>
          <LinkRow
            icon="content-cut"
            title="Move and trim"
            onPress={() => onOpenPanel(Panel.TakeTiming)}
          />
          <Touchable aria-label="Delete take" onPress={deleteTake}>
            <Row
              icon="trash-can-outline"
              title="Delete take"
              color={colors.danger}
            />
          </Touchable>
        </>
      )}
    </Sheet>
  );
}
