import {useEffect, useMemo, useRef, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector, ScrollView} from 'react-native-gesture-handler';
import {isTrackAudible} from '../../../../audio/graph/trackSettings';
import {sizes} from '../../../../constants/theme';
import {getLaneLayout} from '../../../../utils/mixer/laneLayout';
import Lane from '../Lane';
import {Panel} from '../panels';
import Ruler from '../Ruler';
import {createZoomPinch} from '../timelineGestures';
import TimelineToolbar from '../TimelineToolbar';
import styles from './style';

const TOOLBAR_HEIGHT = sizes.touchTarget;

function useLaneLayout(tracks, width, height) {
  const {fontScale} = useWindowDimensions();
  const laneCount = tracks.length;
  const maxNameLength = Math.max(...tracks.map(({name}) => name.length));
  return useMemo(
    () => getLaneLayout({laneCount, maxNameLength, width, height, fontScale}),
    [laneCount, maxNameLength, width, height, fontScale],
  );
}

/** The ruler above a scrolling list of lanes. A pinch anywhere on them zooms. */
export default function LaneList({
  tracks,
  selectedTrack,
  missingTrackIds,
  timeline,
  editor,
  loopEditor,
  onSelectTrack,
  onOpenPanel,
}) {
  const listRef = useRef(null);
  const [height, setHeight] = useState(0);
  const [lanesHeight, setLanesHeight] = useState(0);
  const layout = useLaneLayout(tracks, timeline.width, height - TOOLBAR_HEIGHT);

  // A new take is the last lane, which may be below the visible ones.
  const isLastLaneSelected =
    tracks.length > 1 && selectedTrack === tracks.at(-1);
  useEffect(() => {
    if (isLastLaneSelected && lanesHeight > height) {
      listRef.current.scrollToEnd();
    }
  }, [isLastLaneSelected, lanesHeight, height]);

  return (
    <GestureDetector gesture={createZoomPinch(timeline)} touchAction="pan-y">
      <View style={styles.container}>
        <Ruler timeline={timeline} loopEditor={loopEditor} />
        <ScrollView
          ref={listRef}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, contentHeight) =>
            setLanesHeight(contentHeight - TOOLBAR_HEIGHT)
          }
          indicatorStyle="white">
          {tracks.map(track => (
            <Lane
              key={track.id}
              track={track}
              timeline={timeline}
              loopRange={loopEditor.loop && loopEditor.draft}
              editor={editor}
              layout={layout}
              isAudible={isTrackAudible(track, tracks)}
              isSelected={track === selectedTrack}
              isMissing={missingTrackIds.includes(track.id)}
              onSelectTrack={onSelectTrack}
              onOpenPanel={onOpenPanel}
            />
          ))}
          <TimelineToolbar
            timeline={timeline}
            loop={loopEditor.loop}
            onEditLoop={() => onOpenPanel(Panel.Loop)}
          />
        </ScrollView>
      </View>
    </GestureDetector>
  );
}
