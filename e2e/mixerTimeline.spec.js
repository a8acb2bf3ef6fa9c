import {test as base, expect} from './support/fixtures';
import {mixerFixtures} from './support/mixerDriver';

const test = base.extend(mixerFixtures);

// The timeline is then 400 pixels wide, and the seeded song lasts 10 s.
test.use({viewport: {width: 432, height: 844}});
const PIXELS_PER_SECOND = 40;

const LOOP = {loopOn: true, loopStartMs: 2000, loopEndMs: 6000};
const TAKE = {
  id: 'take',
  kind: 'recording',
  name: 'Take 1',
  startOffsetMs: 2000,
  durationMs: 4000,
};
const SONG_WITH_TAKE = {id: 'song', tracks: [{stemType: 'bass'}, TAKE]};

test('dragging the ruler scrubs', async ({mixer}) => {
  await mixer.launch();
  await mixer.dragHorizontally(mixer.ruler, 2 * PIXELS_PER_SECOND);
  await mixer.expectValue('Playhead', /^0:07\./);
});

test('a pinch zooms about the fingers', async ({page, app, mixer}) => {
  await mixer.launch();
  const {x, y, width} = await page.getByTestId('waveform').nth(1).boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + 10,
      })),
    });

  await dispatchTouches('touchStart', [-20, 20]);
  for (let offset = 30; offset <= 180; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);

  await expect(app.getButton('Zoom out')).toBeEnabled();
  await mixer.tapRuler(0.01);
  await mixer.expectValue('Playhead', /^0:0[34]\./);
});

test('dragging a zoomed waveform scrolls it', async ({page, app, mixer}) => {
  await mixer.launch();
  await app.tapButton('Zoom in');
  await mixer.dragHorizontally(page.getByTestId('waveform').first(), -160);
  await mixer.tapRuler(0.5);
  await mixer.expectValue('Playhead', '0:04.5');
});

test('a loop repeats its region', async ({app, mixer}) => {
  await mixer.launch({...SONG_WITH_TAKE, loopStartMs: 5000, loopEndMs: 6000});
  await mixer.getSwitch('Loop').click();
  await mixer.getSwitch('Mute Bass').click();
  await app.tapButton('Play');
  await mixer.expectAudible(['take']);

  // The take ends with the region, so only a loop sustains it for 3 s.
  await expect
    .poll(async () => (await mixer.measureOutput([], 3000)).left.rms)
    .toBeCloseTo(1 / 16, 2);
});

test('a loop handle stops 250 ms from the other', async ({mixer}) => {
  await mixer.launch(LOOP);
  await mixer.dragHorizontally(
    mixer.getSlider('Loop end'),
    -5 * PIXELS_PER_SECOND,
  );
  await mixer.expectValue('Loop end', '0:02.250');
});

test('loop handles snap to beats until snapping is turned off', async ({
  app,
  mixer,
}) => {
  await mixer.launch({...LOOP, beatTimesMs: [2000, 2560, 3130, 3710]});
  await mixer.dragHorizontally(
    mixer.getSlider('Loop start'),
    PIXELS_PER_SECOND,
  );
  await mixer.expectValue('Loop start', '0:03.130');

  await app.tapButton('Edit loop');
  await mixer.getSwitch('Snap to beats').click();
  await mixer.closeSheet();
  await mixer.dragHorizontally(
    mixer.getSlider('Loop start'),
    -PIXELS_PER_SECOND,
  );
  await mixer.expectValue('Loop start', '0:02.130');
});

test.describe('a take', () => {
  test.beforeEach(async ({app, mixer}) => {
    await mixer.launch({
      ...SONG_WITH_TAKE,
      loopOn: true,
      loopStartMs: 5000,
      loopEndMs: 6000,
    });
    await app.tapButton('Take 1');
  });

  test('moves with a drag, and is heard at its new position', async ({
    page,
    app,
    mixer,
  }) => {
    await app.tapButton('Play');
    await mixer.expectAudible(['bass', 'take']);

    await mixer.dragHorizontally(
      page.getByTestId('take-frame'),
      -1.5 * PIXELS_PER_SECOND,
    );

    await mixer.expectValue('Take 1 start', '0:00.500');
    await mixer.expectAudible(['bass']);
  });

  test('is trimmed by dragging its edges', async ({app, mixer}) => {
    await mixer.dragHorizontally(
      mixer.getSlider('Take 1 start'),
      PIXELS_PER_SECOND,
    );
    await mixer.dragHorizontally(
      mixer.getSlider('Take 1 end'),
      -1.5 * PIXELS_PER_SECOND,
    );

    await mixer.expectValue('Take 1 start', '0:03.000');
    await mixer.expectValue('Take 1 end', '0:04.500');
    await app.tapButton('Play');
    await mixer.expectAudible(['bass']);
  });

  test('is nudged by a millisecond', async ({app, mixer}) => {
    await app.tapButton('Take 1 options');
    await app.tapButton('Move and trim');
    await mixer.getRadio('1 ms').click();
    await app.tapButton('Decrease position');
    await expect(app.getText('0:01.999')).toBeVisible();
  });

  test('plays again after its deletion is undone', async ({app, mixer}) => {
    await app.tapButton('Play');
    await app.tapButton('Take 1 options');
    await app.tapButton('Delete take');
    await mixer.expectAudible(['bass']);

    await app.tapButton('Undo');
    await mixer.expectAudible(['bass', 'take']);
  });
});

test('a whole drag is one undo step', async ({app, mixer}) => {
  await mixer.launch();
  await mixer.dragHorizontally(mixer.getSlider('Bass volume'), -140);
  await mixer.expectValue('Bass volume', '−60.0 dB');

  await app.tapButton('Undo');
  await mixer.expectValue('Bass volume', '0.0 dB');
  await expect(app.getButton('Undo')).toBeDisabled();

  await app.tapButton('Redo');
  await mixer.expectValue('Bass volume', '−60.0 dB');
});
