// Any free text can quote a title or a path, and no pattern recognizes every
// title. Events are therefore rebuilt from these lists of safe fields.
const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
];
const FRAME_FIELDS = [
  'colno',
  'function',
  'in_app',
  'lineno',
  'module',
  'platform',
];
const MECHANISM_FIELDS = ['handled', 'type'];
const DEVICE_FIELDS = ['model'];
const OS_FIELDS = ['name', 'version'];

const ERROR_CODE_PATTERN = /^[a-z_-]+$/i;

function pickFields(object = {}, fields) {
  return Object.fromEntries(
    Object.entries(object).filter(([field]) => fields.includes(field)),
  );
}

function redactFrame(frame) {
  return {
    ...pickFields(frame, FRAME_FIELDS),
    filename: frame.filename && `app:///${frame.filename.split('/').pop()}`,
  };
}

function redactException({type, mechanism, stacktrace}) {
  return {
    type,
    mechanism: mechanism && pickFields(mechanism, MECHANISM_FIELDS),
    stacktrace: stacktrace && {frames: stacktrace.frames?.map(redactFrame)},
  };
}

function getErrorTags(error) {
  const errorCode = error?.errorCode ?? error?.code ?? '';
  return ERROR_CODE_PATTERN.test(errorCode) ? {errorCode} : {};
}

/**
 * Sentry's `beforeSend`. Keeps the error's type, code and stack, the device
 * model and the install ID; drops messages, breadcrumbs, URLs and paths.
 *
 * @param {import('@sentry/react-native').ErrorEvent} event
 * @param {{originalException?: unknown}} hint
 */
export function redactEvent(event, hint) {
  return {
    ...pickFields(event, EVENT_FIELDS),
    user: pickFields(event.user, ['id']),
    tags: getErrorTags(hint.originalException),
    contexts: {
      device: pickFields(event.contexts?.device, DEVICE_FIELDS),
      os: pickFields(event.contexts?.os, OS_FIELDS),
    },
    exception: {values: event.exception?.values?.map(redactException)},
  };
}
