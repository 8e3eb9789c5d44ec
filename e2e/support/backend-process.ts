// The test server as a child process: it reports its address, and closes when its parent lets go.
import { startBackend } from './backend';

void startBackend({ now: process.argv[2], live: false }).then(({ url, dataDir, close }) => {
  process.once('disconnect', close);
  process.send({ url, dataDir });
});
