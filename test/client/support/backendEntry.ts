// The real server with the screen fixture. It runs in a child process, because Jest's React Native
// environment replaces Node's networking globals.
import { createScreenFixture } from '../../support/screenFixture';
import { startTestEnv } from '../../support/testEnv';

const env = await startTestEnv({ withMail: true });
const { viewers, params } = await createScreenFixture(env);

process.on('message', async ({ requestId, viewer, route, input }) => {
  const response = await (viewers[viewer] ?? env.anonymous).request(route, input);
  if (process.connected) process.send({ requestId, ...response });
});
process.once('disconnect', () => env.stop().then(() => process.exit()));
process.send(params);
