import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createSliderScale} from '../../../utils/sliderScale';
import Slider from '.';

const SCALE = createSliderScale({min: -10, max: 10, step: 0.5, increment: 2});

function renderSlider(value) {
  const onCommit = jest.fn();
  render(
    <Slider
      label="Gain"
      value={value}
      defaultValue={0}
      scale={SCALE}
      formatValue={gain => `${gain} dB`}
      onCommit={onCommit}
    />,
    {wrapper: GestureHandlerRootView},
  );
  return {slider: screen.getByRole('adjustable', {name: 'Gain'}), onCommit};
}

test('reports a fractional value as text and an integer position', () => {
  expect(renderSlider(2.5).slider).toHaveAccessibilityValue({
    text: '2.5 dB',
    now: 63,
  });
});

test.each([
  ['increment', 6],
  ['decrement', 2],
  ['activate', 0],
])('the %s action commits %d', (actionName, expected) => {
  const {slider, onCommit} = renderSlider(4);
  fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName}});
  expect(onCommit.mock.calls).toEqual([[expected]]);
});
