import {mixerFixtures} from '../../e2e/support/mixerDriver';
import {test as base, expect} from './fixtures';

const test = base.extend(mixerFixtures);

const DURATION_MS = 204_000;
const BEAT_MS = 625;
const STEMS = [
  {stemType: 'vocals'},
  {stemType: 'drums', volumeDb: -2.5},
  {stemType: 'bass'},
  {stemType: 'guitar', volumeDb: -6},
  {stemType: 'other', volumeDb: -4},
];
const TAKE = {
  kind: 'recording',
  name: 'Take 1',
  startOffsetMs: 41_000,
  durationMs: 107_000,
  volumeDb: 1.5,
  pan: -30,
  micModelId: 'vintage-tube',
  reverbMix: 28,
  reverbSize: 60,
  delayMs: 312,
  delayFeedback: 35,
  delayMix: 15,
};
const SONG = {
  durationMs: DURATION_MS,
  analysis: {bpm: 96, key: {tonic: 6, scale: 'minor'}},
  beatTimesMs: Array.from({length: 320}, (_, index) => index * BEAT_MS),
  tracks: STEMS,
};
const SONG_WITH_TAKE = {...SONG, tracks: [...STEMS, TAKE]};
const LOOP = {loopOn: true, loopStartMs: 53_125, loopEndMs: 122_500};

test('one track', async ({mixer, capture}) => {
  await mixer.launch({splitMode: 'none', durationMs: 47_000});
  await mixer.tapRuler(0.4);
  await capture('mixer-1-track');
});

test('two tracks', async ({mixer, capture}) => {
  await mixer.launch({...SONG, splitMode: 'vocals', tracks: undefined});
  await mixer.tapRuler(0.4);
  await capture('mixer-2-tracks');
});

test('five tracks, mute, solo and presets', async ({mixer, capture}) => {
  await mixer.launch(SONG);
  await capture('mixer-5-tracks');
  await mixer.tapRuler(0.4);
  await mixer.getSwitch('Mute Drums').click();
  await capture('mixer-mute');
  await mixer.getSwitch('Solo Bass').click();
  await capture('mixer-solo');
  await mixer.getSwitch('Karaoke').click();
  await capture('mixer-karaoke');
  await mixer.getSwitch('Vocals only').click();
  await capture('mixer-vocals-only');
});

test('sixteen tracks of two hours', async ({app, mixer, capture}) => {
  const takes = Array.from({length: 11}, (_, index) => ({
    kind: 'recording',
    name: index === 0 ? 'Harmony for the last chorus' : `Take ${index + 1}`,
    startOffsetMs: index * 540_000,
    durationMs: 1_200_000,
    pan: index * 10 - 50,
  }));
  await mixer.launch({
    ...SONG,
    title: 'Paper Lanterns, the whole Tuesday rehearsal',
    durationMs: 7_200_000,
    tracks: [...STEMS, ...takes],
  });
  await mixer.tapRuler(0.7);
  await capture('mixer-16-tracks');
  await app.tapButton('Take 11');
  await capture('mixer-16-tracks-scrolled');
});

test('loading', async ({page, app, mixer, capture}) => {
  await app.launch({projects: [SONG]});
  await page.evaluate(() => {
    window.preview.services.fileSystem.readBase64 = () => new Promise(() => {});
  });
  await mixer.openProject();
  await capture('mixer-loading');
});

test('playing and clipping', async ({page, app, mixer, capture}) => {
  const loudTake = {kind: 'recording', volumeDb: 6, pan: -100};
  await mixer.launch({
    ...SONG,
    durationMs: 20_000,
    tracks: [1, 2, 3, 4, 5].map(number => ({
      ...loudTake,
      name: `Take ${number}`,
      solo: number === 1,
    })),
  });
  await app.tapButton('Play');
  await mixer.expectAudible(['take']);
  await capture('mixer-playing');
  await mixer.getSwitch('Solo Take 1').click();
  await expect(page.getByLabel('Master level, too loud')).toBeVisible();
  await capture('mixer-clipping');
});

test('loop and zoom', async ({app, mixer, capture}) => {
  await mixer.launch({...SONG_WITH_TAKE, ...LOOP});
  await mixer.tapRuler(0.41);
  await mixer.getSwitch('Karaoke').click();
  await app.tapButton('Take 1');
  await capture('mixer-loop');
  await app.tapButton('Zoom in');
  await app.tapButton('Zoom in');
  await capture('mixer-zoomed');
  await app.tapButton('Edit loop');
  await capture('mixer-loop-sheet');
});

test('metronome, speed and pitch', async ({app, mixer, capture}) => {
  await mixer.launch({
    ...SONG,
    metronomeOn: true,
    speed: 0.75,
    pitchSemitones: -2,
  });
  await capture('mixer-practice');
  await app.tapButton('Metronome, on');
  await capture('mixer-metronome-sheet');
  await mixer.closeSheet();
  await app.tapButton(/^Speed and pitch/);
  await capture('mixer-practice-sheet');
});

test('take options', async ({app, mixer, capture}) => {
  await mixer.launch(SONG_WITH_TAKE);
  await app.tapButton('Take 1');
  await app.tapButton('Take 1 options');
  await capture('mixer-take-menu');
  await app.tapButton('Move and trim');
  await capture('mixer-take-timing-sheet');
});

test('missing file', async ({app, mixer, capture}) => {
  app.allowConsoleMessage(/Reported to diagnostics/);
  await mixer.launch({
    ...SONG,
    tracks: STEMS.map(stem => ({
      ...stem,
      isFileMissing: stem.stemType === 'bass',
    })),
  });
  await capture('mixer-missing-file');
});

test('track effects', async ({app, mixer, capture}) => {
  await mixer.launch(SONG_WITH_TAKE);
  await app.tapButton('Vocals FX');
  await capture('track-fx-defaults');
  await mixer.closeSheet();
  await app.tapButton('Take 1 FX, on');
  await capture('track-fx-edited');
});
