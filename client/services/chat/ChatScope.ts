import type { Membership } from '@salver/core/api/routes/me';
import type { RequestOf, ResponseOf, RouteKey } from '@salver/core/api/table';
import type { GetRandomBytes } from '@salver/core/crypto/aead';
import type { Clock } from '@salver/core/rules/time';
import type { ApiClient } from '../ApiClient';
import type { KeyValueStore, SecretStore } from '../KeyValueStore';
import type { Queue } from '../queue/Queue';
import type { ReadCache } from '../readCache';
import type { Realtime } from '../realtime';
import type { SessionStore } from '../sessionStore';

/** The dependencies of chat. None of them imports React or React Native. */
export interface ChatServices {
  api: ApiClient;
  session: SessionStore;
  realtime: Realtime;
  queue: Queue;
  cache: Pick<ReadCache, 'get' | 'put' | 'remove'>;
  storage: KeyValueStore;
  secrets: SecretStore;
  clock: Clock;
  getRandomBytes: GetRandomBytes;
}

/** The services, bound to one membership. */
export interface ChatScope extends ChatServices {
  agencyId: string;
  member: Membership['member'];
  /** False after sign-out or `stop`. */
  isRunning(): boolean;
  call<Key extends RouteKey>(route: Key, request: RequestOf<Key>): Promise<ResponseOf<Key>>;
}
