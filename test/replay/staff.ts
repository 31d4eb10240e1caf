import { readFile } from 'node:fs/promises';
import { problemText } from '@salver/core/api/refusalText';
import { voiceFor } from '@salver/core/locales/voice';
import { startTestEnv } from '../support/testEnv';

/** The import preview of a staff file in an Italian agency, with the suggested columns. */
export async function replay(file) {
  const body = await readFile(file);
  const env = await startTestEnv();
  try {
    const { manager } = await env.createAgency();
    const { people, problems } = await manager.call('POST /staff-import/preview', { body });
    return {
      people: people.map(({ name, email, phone, skills, languages }) => ({
        name,
        email,
        phone,
        skills,
        languages,
      })),
      problems: problems.map((problem) => ({
        row: problem.row,
        message: problemText(problem, voiceFor('en')),
      })),
    };
  } finally {
    await env.stop();
  }
}
