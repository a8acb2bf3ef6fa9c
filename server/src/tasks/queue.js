/**
 * The pg-boss queue, which orders tasks and counts their retries. A pg-boss job
 * is called a message here, to keep it apart from a separation job. Each method
 * takes the transaction that changes the task, so the two never disagree.
 */
import PgBoss from 'pg-boss';
import {JOB_TIMEOUT_MS} from '../retention.js';

const QUEUE_NAME = 'tasks';
const MESSAGE_OPTIONS = {
  retryLimit: 2,
  // Leases detect a dead worker. pg-boss's own expiry would repeat live work.
  expireInSeconds: JOB_TIMEOUT_MS / 1000,
};

/** Creates or migrates pg-boss's schema, and creates the queue. */
export async function installQueue(databaseUrl) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  await boss.createQueue(QUEUE_NAME);
  await boss.stop({graceful: false});
}

export async function openQueue(database, logger) {
  const boss = new PgBoss({db: database, migrate: false, schedule: false});
  boss.on('error', error => logger.error({err: error}, 'pg-boss failed'));
  if (!(await boss.isInstalled())) {
    throw new Error('DATABASE_URL has no schema. Run "npm run migrate".');
  }
  await boss.start();

  return {
    async send(transaction, tasks) {
      const messages = tasks.map(({id, jobId, priority}) => ({
        name: QUEUE_NAME,
        data: {jobId, taskId: id},
        priority,
        ...MESSAGE_OPTIONS,
      }));
      await boss.insert(messages, {db: transaction});
    },

    /** @returns {Promise<{id: string, jobId: string, taskId: string} | undefined>} */
    async receive(transaction) {
      const [message] = await boss.fetch(QUEUE_NAME, {db: transaction});
      return message && {id: message.id, ...message.data};
    },

    async remove(transaction, messageId) {
      await boss.deleteJob(QUEUE_NAME, messageId, {db: transaction});
    },

    /** @returns {Promise<boolean>} False if the message has no retry left. */
    async retry(transaction, messageId) {
      const options = {db: transaction};
      await boss.fail(QUEUE_NAME, messageId, null, options);
      const message = await boss.getJobById(QUEUE_NAME, messageId, options);
      return message.state === PgBoss.states.retry;
    },

    close: () => boss.stop({graceful: false}),
  };
}
