import {Component} from 'react';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import Screen from '../../../common/Screen';
import ScreenBody from '../../../common/ScreenBody';

/** Passes a rendering error to `onError`, and offers to remount `children`. */
export default class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenBody>
          <EmptyState
            icon="music-note-off-outline"
            title="Something went wrong"
            message="Takeapart ran into a problem. Your projects are safe.">
            <Button
              label="Back to Library"
              onPress={() => this.setState({hasCrashed: false})}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
}
