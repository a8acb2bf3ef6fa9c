import {advanceUntil, startSplitSimulation} from '../../../dev/splitSimulation';
import {selectFreeSplitsLeft} from '../slices/account/selectors';
import {splitCancelled, splitRetried} from '../slices/projects';

let phone;
let projectId;
beforeEach(async () => {
  phone = await startSplitSimulation();
  projectId = await phone.startImport({splitMode: 'vocals'});
});
afterEach(() => phone.dispose());

test('a new job counts before the server has reported the usage', async () => {
  phone.api.refuseRequests('registerInstall', 'internal_error', {
    count: Infinity,
  });

  await phone.waitForStatus('queued');

  expect(selectFreeSplitsLeft(phone.getState())).toBe(1);
});

test('a cancellation made offline returns the free split at once', async () => {
  await phone.waitForStatus('processing');
  phone.setOnline(false);

  await phone.dispatch(splitCancelled({projectId}));

  expect(selectFreeSplitsLeft(phone.getState())).toBe(2);
});

test('a split cancelled after its last stem was sent resumes without a second free split', async () => {
  await advanceUntil(() => phone.api.getRequests('getStem').length === 2);
  await phone.dispatch(splitCancelled({projectId}));

  await phone.dispatch(splitRetried({projectId}));
  await phone.waitForStatus('ready');

  expect(phone.api.getUsage().freeSplitsUsed).toBe(1);
});
