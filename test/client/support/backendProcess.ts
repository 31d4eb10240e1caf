import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '@salver/core/api/refusal';

/** Starts backendEntry.ts. `call` sends a request to its server as one of the fixture's viewers. */
export async function startBackendProcess() {
  const child = fork('test/client/support/backendEntry.ts', { execArgv: ['--import', 'tsx'] });
  const [params] = await once(child, 'message');
  const resolvers = [];
  child.on('message', (response) => resolvers[response.requestId](response));

  return {
    params,
    async call(viewer, route, input) {
      child.send({ requestId: resolvers.length, viewer, route, input });
      const { status, body } = await new Promise((resolve) => resolvers.push(resolve));
      if (status >= 400) throw new Refusal(body.key, body.facts, body.fields);
      return body;
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
