import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {openWithoutStems} from '../../../../stores/slices/projects/thunks';
import Button from '../../../common/Button';
import {showToast} from '../../../common/ToastHost';

/** Gives up a stopped split. Leaving the screen aborts decoding the original. */
export default function SkipSplitButton({projectId}) {
  const dispatch = useDispatch();
  const [controller, setController] = useState(null);

  useEffect(() => () => controller?.abort(), [controller]);

  async function skipSplit() {
    const nextController = new AbortController();
    const {signal} = nextController;
    setController(nextController);
    try {
      await dispatch(openWithoutStems({projectId, signal}));
    } catch {
      if (!signal.aborted) {
        setController(null);
        showToast({
          tone: 'error',
          title: "Couldn't open this recording",
          message:
            'Your phone may be out of space, or unable to play this format.',
        });
      }
    }
  }

  return (
    <Button
      variant="secondary"
      label="Open without stems"
      isLoading={controller !== null}
      onPress={skipSplit}
    />
  );
}
