import {useState} from 'react';

/**
 * Tracks the value under the finger for a readout, so that a drag re-renders
 * only the caller and reaches the store once, on release.
 *
 * @param {{value: number, onPreview?: Function, onCommit: Function}} props
 * @returns {[number, object]} The value to display and the Slider's props.
 */
export function useSliderDraft({onPreview, onCommit, ...sliderProps}) {
  const [draftValue, setDraftValue] = useState(null);
  return [
    draftValue ?? sliderProps.value,
    {
      ...sliderProps,
      onPreview(value) {
        setDraftValue(value);
        onPreview?.(value);
      },
      onCommit(value) {
        // A drag that ends at its starting value changes no state, so nothing
        // else would replace its last preview.
        onPreview?.(value);
        setDraftValue(null);
        onCommit(value);
      },
    },
  ];
}
