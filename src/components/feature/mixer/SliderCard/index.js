import Slider from '../../../common/Slider';
import {useSliderDraft} from '../../../../hooks/useSliderDraft';
import SheetCard from '../SheetCard';
import Stepper from '../Stepper';

/** One value with a slider for coarse and buttons for fine changes. Other props go to Slider. */
export default function SliderCard({icon, title, ...props}) {
  const {value, scale, formatValue, onCommit} = props;
  const [draftValue, sliderProps] = useSliderDraft(props);
  return (
    <SheetCard icon={icon} title={title} valueText={formatValue(draftValue)}>
      <Stepper
        subject={title}
        onStep={direction => onCommit(scale.incrementValue(value, direction))}>
        <Slider {...sliderProps} label={title} />
      </Stepper>
    </SheetCard>
  );
}
