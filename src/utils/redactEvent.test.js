import {redactEvent} from './redactEvent';

const INSTALL_ID = '0b8f6a52-6c1e-4b0f-9d57-3f1d2c9a7e41';
const JOB_ID = '5d1c7e90-2a4b-4c8d-8e6f-9a0b1c2d3e4f';
const UPLOAD_ID = 'a7e3f1b2-9c8d-4e7f-b6a5-4d3c2b1a0f9e';
const TITLE = 'Llamó ű 曲 demo';
const FILE_NAME = 'rehearsal #1.m4a';
const CONTAINER_PATH = '/var/mobile/Containers/Data/Application/91C2';

const EVENT = {
  event_id: 'c3f1a9e0d2b84c6f8a7e5d4c3b2a1f0e',
  release: 'com.takeapart@1.0.0+1',
  message: `Export of ${TITLE} failed`,
  transaction: `Mixer ${TITLE}`,
  user: {id: INSTALL_ID, ip_address: '{{auto}}'},
  request: {url: `https://api.example.com/jobs/${JOB_ID}`},
  extra: {__serialized__: {path: `${CONTAINER_PATH}/${FILE_NAME}`}},
  tags: {route: TITLE},
  contexts: {
    device: {model: 'iPhone15,2', name: TITLE},
    os: {name: 'iOS', version: '18.2'},
    react: {componentStack: `in Text (${TITLE})`},
  },
  breadcrumbs: [
    {category: 'touch', message: `Touch event within element: ${TITLE}`},
    {category: 'xhr', data: {url: `/uploads/${UPLOAD_ID}/parts/3`}},
    {category: 'console', data: {arguments: [FILE_NAME]}},
  ],
  exception: {
    values: [
      {
        type: 'Error',
        value: `The file “${FILE_NAME}” couldn’t be opened: ${CONTAINER_PATH}`,
        mechanism: {type: 'onerror', handled: false, data: {name: FILE_NAME}},
        stacktrace: {
          frames: [
            {
              function: 'importTrack',
              filename: `${CONTAINER_PATH}/main.jsbundle`,
              abs_path: `${CONTAINER_PATH}/main.jsbundle`,
              vars: {title: TITLE},
              lineno: 1,
              colno: 48213,
            },
          ],
        },
      },
    ],
  },
};

test.each([
  ['title', TITLE],
  ['file name', FILE_NAME],
  ['path', CONTAINER_PATH],
  ['job ID', JOB_ID],
  ['upload ID', UPLOAD_ID],
])('removes the %s from every field', (_, text) => {
  expect(JSON.stringify(redactEvent(EVENT, {}))).not.toContain(text);
});

test('identifies the user by install ID only', () => {
  expect(redactEvent(EVENT, {}).user).toEqual({id: INSTALL_ID});
});

test('keeps what symbolication needs from a stack frame', () => {
  const [{stacktrace}] = redactEvent(EVENT, {}).exception.values;

  expect(stacktrace.frames).toEqual([
    {
      function: 'importTrack',
      filename: 'app:///main.jsbundle',
      lineno: 1,
      colno: 48213,
    },
  ]);
});

test("tags the event with the error's code", () => {
  const {tags} = redactEvent(EVENT, {originalException: {code: 'ENOENT'}});

  expect(tags).toEqual({errorCode: 'ENOENT'});
});

test('drops an error code that is free text', () => {
  const {tags} = redactEvent(EVENT, {originalException: {code: FILE_NAME}});

  expect(tags).toEqual({});
});
