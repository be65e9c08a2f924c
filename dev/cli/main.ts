import axios from 'axios';
import { connectNodeTcp } from '../../server/src/net/connectNodeTcp';
import { SCREENLOGIC_DISPATCHER } from '../../shared/controller/screenlogic/openScreenLogic';
import { runCli } from './runCli';

const { exitCode, stdout, stderr } = await runCli(process.argv.slice(2), {
  connectTcp: connectNodeTcp,
  // An adapter is on the local network, so HTTP_PROXY does not apply to it.
  http: axios.create({ proxy: false }),
  dispatcher: SCREENLOGIC_DISPATCHER,
});
process.stdout.write(stdout);
process.stderr.write(stderr);
process.exitCode = exitCode;
