import {createNetwork as createSimulatedNetwork} from '../network';

/** Follows the browser's own connection state. */
export function createNetwork() {
  const network = createSimulatedNetwork();
  const updateState = () => network.simulateOnline(navigator.onLine);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  return network;
}
