/* eslint-env jest */

/** Makes saving the state fail until the returned function is called. */
export function failStateWrites({storage}) {
  // redux-persist logs each failure.
  jest.spyOn(console, 'error').mockImplementation();
  const setItem = jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  return () => setItem.mockRestore();
}
