import {startStore} from '../../src/stores';
import {createLabelCodec} from './labelMedia';
import {createAdapter, createDownload} from './transport';

const DISK_LATENCY_MS = 1;
const NETWORK_LATENCY_MS = 50;

const sleep = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/**
 * Starts the store as one run of the app. Every disk and network call takes
 * time, so that events can fall between any two. After `kill`, none returns.
 *
 * @param {object} services Outlive the process.
 * @param {(request: object) => Promise<object>} sendRequest
 */
export async function startAppProcess(services, sendRequest) {
  let isKilled = false;

  async function waitWhileAlive(durationMs) {
    await sleep(durationMs);
    if (isKilled) {
      await new Promise(() => {});
    }
  }

  const addLatency =
    (method, latencyMs) =>
    async (...args) => {
      await waitWhileAlive(latencyMs);
      return method(...args).finally(() => waitWhileAlive(latencyMs));
    };

  const addDiskLatency = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, value]) => [
        name,
        typeof value === 'function'
          ? addLatency(value, DISK_LATENCY_MS)
          : value,
      ]),
    );

  const send = addLatency(sendRequest, NETWORK_LATENCY_MS);
  const fileSystem = addDiskLatency(services.fileSystem);
  const store = await startStore({
    ...services,
    storage: addDiskLatency(services.storage),
    fileSystem: {...fileSystem, download: createDownload(send, fileSystem)},
    audioCodec: createLabelCodec(fileSystem),
  });
  store.dispatch((dispatch, getState, {apiClient}) => {
    apiClient.defaults.adapter = createAdapter(send);
  });
  return {
    store,
    kill() {
      isKilled = true;
    },
  };
}
