import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';

/** A shared value for a gesture to edit. It resets whenever `value` changes. */
export function useSharedDraft(value) {
  const draft = useSharedValue(value);
  useEffect(() => draft.set(value), [draft, value]);
  return draft;
}
