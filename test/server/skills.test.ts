import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

/** A worker holds Barman and Mixer. A shift requires Barman and has Mixer as optional. */
async function createFixture() {
  const agency = await env.createAgency();
  const { manager } = agency;
  const barman = await manager.call('POST /skills', { body: { name: 'Barman' } });
  const mixer = await manager.call('POST /skills', { body: { name: 'Mixer' } });
  const worker = await agency.createWorker({ skills: ['Barman', 'Mixer'] });
  const shift = await agency.createShift({ requiredSkills: ['Barman'], optionalSkills: ['Mixer'] });
  return {
    manager,
    barman,
    mixer,
    renameSkill: ({ id }, body) =>
      manager.call('PUT /skills/:skillId', { params: { skillId: id }, body }),
    async getReferences() {
      const { skills } = await worker.call('GET /me/profile');
      const shiftSkills = await env.db
        .selectFrom('shifts')
        .select(['requiredSkills', 'optionalSkills'])
        .where('id', '=', shift.id)
        .executeTakeFirst();
      return { skills, ...shiftSkills };
    },
  };
}

test('adding a name that differs only in case or accents returns the existing skill', async () => {
  const { manager, barman } = await createFixture();
  expect(await manager.call('POST /skills', { body: { name: 'bárman' } })).toEqual(barman);
});

test('usage counts the members and upcoming shifts of each skill', async () => {
  const { manager, barman } = await createFixture();
  expect(await manager.call('GET /skills/use')).toContainEqual({
    ...barman,
    people: 1,
    upcomingShifts: 1,
  });
});

test('renaming updates members and shifts', async () => {
  const { barman, renameSkill, getReferences } = await createFixture();
  await renameSkill(barman, { name: 'Bartender' });
  expect(await getReferences()).toEqual({
    skills: ['Bartender', 'Mixer'],
    requiredSkills: ['Bartender'],
    optionalSkills: ['Mixer'],
  });
});

test('renaming does not affect another agency', async () => {
  const { barman, renameSkill } = await createFixture();
  const other = await createFixture();
  await renameSkill(barman, { name: 'Bartender' });
  expect((await other.getReferences()).skills).toEqual(['Barman', 'Mixer']);
});

test('renaming to an existing name is rejected without merge', async () => {
  const { mixer, renameSkill } = await createFixture();
  await expect(renameSkill(mixer, { name: 'barman' })).rejects.toMatchObject({
    fields: { name: { key: 'name_taken' } },
  });
});

test('merging leaves no duplicate on a member or a shift', async () => {
  const { mixer, renameSkill, getReferences } = await createFixture();
  await renameSkill(mixer, { name: 'barman', merge: true });
  expect(await getReferences()).toEqual({
    skills: ['Barman'],
    requiredSkills: ['Barman'],
    optionalSkills: [],
  });
});

test('deleting removes the skill from members and shifts', async () => {
  const { manager, barman, getReferences } = await createFixture();
  await manager.call('DELETE /skills/:skillId', { params: { skillId: barman.id } });
  expect(await getReferences()).toEqual({
    skills: ['Mixer'],
    requiredSkills: [],
    optionalSkills: ['Mixer'],
  });
});
