/** The functions that `createPool` runs in its child processes. */
export {finishRange} from './finishRange.js';
export {loadModel, separateSegment} from './separateSegment.js';
