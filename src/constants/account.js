export const FREE_SPLIT_COUNT = 2;
export const FREE_RECORDING_COUNT = 3;

export const INACTIVE_ENTITLEMENT = {
  active: false,
  plan: null,
  expiresAt: null,
};

/** In the order that the Paywall lists them. */
export const PLANS = {
  monthly: {name: 'Monthly', period: 'month'},
  weekly: {name: 'Weekly', period: 'week'},
};

export const PurchaseOutcome = Object.freeze({
  Purchased: 'purchased',
  Pending: 'pending',
  Cancelled: 'cancelled',
});
