import {View} from 'react-native';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import SwitchRow from '../../../common/SwitchRow';
import {formatExactPosition} from '../../../../utils/mixer/format';
import SheetCard from '../SheetCard';
import SheetHeader from '../SheetHeader';
import StepperRow from '../StepperRow';
import styles from './style';

/** Exact loop edges. Render it only while the loop is on. */
export default function LoopSheet({loopEditor, isOpen, onClose}) {
  const {
    loop,
    canSnap,
    snapToBeats,
    setSnapToBeats,
    stepEdge,
    setEdgeAtPlayhead,
  } = loopEditor;
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader icon="repeat" title="Loop" onClose={onClose} />
      <SheetCard>
        <StepperRow
          label="Start"
          valueText={formatExactPosition(loop.startMs)}
          onStep={direction => stepEdge('startMs', direction)}
        />
        <StepperRow
          label="End"
          valueText={formatExactPosition(loop.endMs)}
          onStep={direction => stepEdge('endMs', direction)}
        />
      </SheetCard>
      {canSnap && (
        <SheetCard>
          <SwitchRow
            icon="magnet"
            title="Snap to beats"
            description="Keeps the loop in time"
            value={snapToBeats}
            onChange={setSnapToBeats}
          />
        </SheetCard>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Start at playhead"
          onPress={() => setEdgeAtPlayhead('startMs')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label="End at playhead"
          onPress={() => setEdgeAtPlayhead('endMs')}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}
