// Usage: node renderClips.js SHARE_DIRECTORY CLIP_DIRECTORY guitar|other|bleed
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {SOURCE_SECONDS, writeClip} from './data/clips.js';
import {drawExcerpt, readChannels} from './data/library.js';
import {renderPerformance} from './data/performances.js';
import {listRecordings, listSoundFonts} from './data/sources.js';
import {Random} from './random.js';

const KEY_COUNT = 12;
const CLIP_COUNTS = {
  guitar: [
    {split: 'validation', excerptCount: 48, performanceCount: 72},
    {split: 'training', excerptCount: 240, performanceCount: 1440},
  ],
  other: [
    {split: 'validation', excerptCount: 30, performanceCount: 120},
    {split: 'training', excerptCount: 300, performanceCount: 1800},
  ],
  bleed: [
    {split: 'validation', excerptCount: 0, performanceCount: 24},
    {split: 'training', excerptCount: 0, performanceCount: 60},
  ],
};

const [shareDirectory, clipDirectory, label] = process.argv.slice(2);

async function renderExcerpts(split, count) {
  const recordings = listRecordings(shareDirectory, split, label);
  for (const [recordingIndex, recording] of recordings.entries()) {
    let channels;
    for (
      let index = recordingIndex;
      index < count;
      index += recordings.length
    ) {
      await renderClip({split, kind: 'excerpt', index}, async random => {
        channels ??= await readChannels(recording);
        return drawExcerpt(random, channels, SOURCE_SECONDS);
      });
    }
  }
}

async function renderPerformances(split, count) {
  const soundFonts = listSoundFonts(shareDirectory, split);
  for (let index = 0; index < count; index++) {
    await renderClip({split, kind: 'performance', index}, (random, key) =>
      renderPerformance(random, {
        label,
        split,
        soundFonts,
        key,
        seconds: SOURCE_SECONDS,
      }),
    );
  }
}

/** A clip's name is its seed, so an interrupted run can resume. */
async function renderClip({split, kind, index}, render) {
  const key = index % KEY_COUNT;
  const name = `${split}/${key}/${label}/${kind}-${index}`;
  const path = join(clipDirectory, name);
  if (!existsSync(path)) {
    writeClip(path, await render(new Random(name), key));
  }
}

for (const {split, excerptCount, performanceCount} of CLIP_COUNTS[label]) {
  await renderExcerpts(split, excerptCount);
  await renderPerformances(split, performanceCount);
}
