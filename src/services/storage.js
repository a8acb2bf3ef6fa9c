import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The key-value storage behind redux-persist. */
export function createStorage() {
  return createAsyncStorage('takeapart');
}
