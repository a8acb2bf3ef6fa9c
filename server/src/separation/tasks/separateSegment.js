import {CHANNEL_COUNT} from '../../audio/pcm.js';
import {readMixture} from '../mixture.js';
import {createSession, estimateStems} from '../model/inference.js';
import {SEGMENT_FRAME_COUNT} from '../segments.js';
import {writeStem} from '../spanFiles.js';

/** A pool process serves one model for its whole life. */
let session;

/** Loads the model into this process, unless it is already loaded. */
export async function loadModel(sessionOptions) {
  session ??= await createSession(sessionOptions);
}

/** Writes the stems `types` of `segment` to `outputDirectory`. */
export async function separateSegment({
  manifest,
  sessionOptions,
  mixturePath,
  segment,
  types,
  outputDirectory,
}) {
  await loadModel(sessionOptions);
  // A short last segment is centred, where the model is most accurate.
  const margin = Math.floor((SEGMENT_FRAME_COUNT - segment.frameCount) / 2);
  const samples = await readMixture(mixturePath, {
    startFrame: segment.startFrame - margin,
    frameCount: SEGMENT_FRAME_COUNT,
  });
  const estimates = await estimateStems({session, manifest, samples, types});
  const start = margin * CHANNEL_COUNT;
  const end = start + segment.frameCount * CHANNEL_COUNT;
  for (const [index, type] of types.entries()) {
    await writeStem(
      outputDirectory,
      type,
      estimates[index].subarray(start, end),
    );
  }
}
