import { upload } from '@salver/core/api/fields';
import { Refusal } from '@salver/core/api/refusal';
import { socketCalls } from '@salver/core/api/socket';
import { routes } from '@salver/core/api/table';
import { generateSampleRequests } from '../../../bench/support/sampleRequests';
import { START_TIME } from '../../support/testEnv';

const SAMPLE_OPTIONS = {
  timestamp: START_TIME,
  dateRange: { from: '2027-04-28', to: '2027-05-09' },
};
const SAMPLE_FILES = { 'POST /files': '%PDF-1.7\n' };
const SAMPLE_CSV = 'Name,Email\nAda Sample,ada@example.com\n';

/** An end must differ from its start, but both fields get the same generated value. */
const TIME_OVERRIDES = {
  end: '23:00',
  inAt: '2027-05-02T17:00:00Z',
  outAt: '2027-05-02T20:00:00Z',
};
const applyTimeOverrides = (sample) =>
  JSON.parse(JSON.stringify(sample), (key, value) => TIME_OVERRIDES[key] ?? value);

function listSamples(key, definition) {
  const samples = generateSampleRequests(definition, SAMPLE_OPTIONS).map(applyTimeOverrides);
  // This route requires one of two optional fields, so its first sample, with neither, is invalid.
  return key === 'POST /plans' ? samples.slice(1) : samples;
}

/** Every HTTP route and socket call, with sample requests generated from its schemas. */
export const endpoints = Object.entries({ ...routes, ...socketCalls }).map(([key, definition]) => ({
  key,
  definition,
  access: definition.access,
  samples: listSamples(key, definition),
}));

async function sendSocketCall(user, name, body) {
  let socket;
  try {
    socket = await user.connectSocket();
  } catch (handshakeError) {
    return { status: new Refusal(handshakeError.message).status, body: {} };
  }
  const { response, refusal } = await socket.emitWithAck(name, body);
  socket.close();
  if (refusal) return { status: new Refusal(refusal.key).status, body: refusal };
  return { status: 200, body: response };
}

/** Calls `endpoint` over HTTP or a socket, and resolves to `{ status, body }`. */
export function callEndpoint(user, { key, definition }, input) {
  if (key in socketCalls) return sendSocketCall(user, key, input.body);
  if (definition.body !== upload) return user.request(key, input);
  return user.request(key, { body: Buffer.from(SAMPLE_FILES[key] ?? SAMPLE_CSV), ...input });
}
