import { parseArgs } from 'node:util';
import pretty from 'pino-pretty';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { startDispatchJob } from '../src/dispatch/dispatchJob.js';
import { createLogger } from '../src/logger.js';
import { readDevConfig } from './devConfig.js';
import { createFakeOtpSender } from './fakeOtpSender.js';
import { createDatabaseIfAbsent } from './localDatabase.js';
import { assertDevDatabase, seedDatabase } from './seed/seedDatabase.js';
import { startSimulation } from './simulation/simulation.js';
import { startDevServer } from './startDevServer.js';

const { values: flags } = parseArgs({ options: { 'no-simulation': { type: 'boolean' } } });
const config = readDevConfig(process.env);
const logger = createLogger(config.logLevel, pretty({ ignore: 'time,pid,hostname', sync: true }));
// The server logs every request at `info`, so that level is on for these messages only.
const infoLogger = logger.child({}, { level: 'info' });

async function startSeededServer() {
  await createDatabaseIfAbsent(config.databaseUrl);
  await assertDevDatabase(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const otpSender = createFakeOtpSender(infoLogger);
  const server = await startDevServer({ config, logger, otpSender });
  const url = `http://${config.host === '0.0.0.0' ? '127.0.0.1' : config.host}:${server.port}`;
  await seedDatabase({ ...server, url });
  return { ...server, url };
}

const server = await startSeededServer().catch((error) => {
  console.error(`Cannot start the dev server. ${error.message}`);
  process.exit(1);
});
const jobs = [startDispatchJob(server.context)];
if (!flags['no-simulation']) jobs.push(startSimulation(server));
// The listeners stay registered, since Ctrl-C arrives from both the terminal and the parent.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
infoLogger.info(`Ready at ${server.url}, with the map in ${config.mapDirectory}`);

await stopSignal;
await Promise.all(jobs.map((job) => job.stop()));
await server.stop();
