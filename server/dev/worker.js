/** The production worker, with the development defaults. */
import './environment.js';
import '../src/worker.js';
