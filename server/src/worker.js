import {constants, getPriority, setPriority} from 'node:os';
import {readConfig} from './config.js';
import {openContext} from './context.js';
import {waitForShutdownSignal} from './lifecycle.js';
import {assembleStems} from './separation/assembly.js';
import {readSeparatorConfig} from './separation/config.js';
import {createSeparator} from './separation/separator.js';
import {startSweeper} from './sweeper.js';
import {startConsumer} from './tasks/consumer.js';

// Inference takes every core. Its processes inherit this priority, and so yield
// to an API or a database on the same machine. A larger value is a lower one.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const context = await openContext(readConfig(process.env));
const separator = await createSeparator(readSeparatorConfig(process.env));
const shutdownSignal = waitForShutdownSignal();
const consumer = startConsumer(context, {
  concurrency: separator.rangeConcurrency,
  separateRange: separator.separateRange,
  assembleStems,
});
const sweeper = startSweeper(context);
context.logger.info('Worker is ready');

context.logger.info({signal: await shutdownSignal}, 'Worker is stopping');
await Promise.all([consumer.stop(), sweeper.stop()]);
await Promise.all([separator.close(), context.close()]);
