import {useCallback, useState} from 'react';

/** @returns {[number, Function]} A view's width (0 until measured) and its `onLayout`. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(
    event => setWidth(event.nativeEvent.layout.width),
    [],
  );
  return [width, handleLayout];
}
