import {Refusal} from './responses';

const PURCHASE_TOKEN_PATTERN = /^fake:(weekly|monthly):(\d+):.+$/;

export function getEntitlement({subscription}) {
  if (!subscription) {
    return {active: false, plan: null, expiresAt: null};
  }
  return {
    active: subscription.expiresAtMs > Date.now(),
    plan: subscription.plan,
    expiresAt: new Date(subscription.expiresAtMs).toISOString(),
  };
}

function registerInstall(state, {installId}) {
  const entitlement = getEntitlement(state);
  return {status: 200, body: {installId, entitlement, usage: {...state.usage}}};
}

function verifyPurchase(state, {body}) {
  const match = PURCHASE_TOKEN_PATTERN.exec(body.purchaseToken);
  if (!match) {
    throw new Refusal('invalid_purchase');
  }
  state.subscription = {plan: match[1], expiresAtMs: Number(match[2])};
  return {status: 200, body: getEntitlement(state)};
}

function countRecording(state, {params: {trackId}}) {
  if (!state.countedTrackIds.has(trackId) && !getEntitlement(state).active) {
    state.usage.freeRecordingsUsed += 1;
  }
  state.countedTrackIds.add(trackId);
  return {status: 200, body: {...state.usage}};
}

export const accountRoutes = [
  {method: 'post', path: '/installs', operation: registerInstall},
  {method: 'put', path: '/entitlement', operation: verifyPurchase},
  {
    method: 'put',
    path: '/usage/recordings/:trackId',
    operation: countRecording,
  },
];
