import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one oidc-provider model in memory. Sessions are dropped, so each sign-in asks for a login. */
export function createMemoryAdapter(modelName: string): Adapter {
  const records = new Map<string, AdapterPayload>();
  return {
    async upsert(id, payload) {
      if (modelName !== 'Session') records.set(id, payload);
    },
    find: async (id) => records.get(id),
    findByUid: async () => undefined,
    findByUserCode: async () => undefined,
    async consume(id) {
      records.set(id, { ...records.get(id), consumed: true });
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) {
        if (record.grantId === grantId) records.delete(id);
      }
    },
  };
}
