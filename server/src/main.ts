import { config as loadEnvFile } from 'dotenv';
import { SCREENLOGIC_DISPATCHER } from '../../shared/controller/screenlogic/openScreenLogic';
import { parseConfig } from './config';
import { createLogger } from './logger';
import { isPublicAddress } from './net/addressPolicy';
import { connectNodeTcp } from './net/connectNodeTcp';
import { waitForShutdownSignal } from './shutdown';
import { startServer } from './startServer';

try {
  loadEnvFile({ quiet: true });
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const adapterNetwork = {
    connectTcp: connectNodeTcp,
    dispatcher: SCREENLOGIC_DISPATCHER,
    isAddressAllowed: isPublicAddress,
  };
  const server = await startServer({ config, adapterNetwork, logger });
  logger.info({ port: server.port }, 'Listening');
  await waitForShutdownSignal();
  await server.close();
  logger.info('Stopped');
} catch (error) {
  createLogger('fatal').fatal({ error }, 'The server cannot run');
  process.exitCode = 1;
}
