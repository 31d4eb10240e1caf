import type { Fix } from '@salver/core/rules/geo';
import { thisDevice, type Device } from '@/services/AppServices';
import type { KeyValueStore, SecretStore } from '@/services/KeyValueStore';
import type { Observable } from '@/services/observable';
import type { PositionPermission, PositionSource } from '@/services/position';
import { pollingSampler } from '@/services/tracking/pollingSampler';
import type { DevState, PositionOverride } from '../devState';

const SIMULATED_ACCURACY_M = 10;

function prefixSecrets(store: SecretStore, prefix: string): SecretStore {
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
  };
}

function prefixStorage(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    ...prefixSecrets(store, prefix),
    async getAllKeys() {
      const keys = await store.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

function createPositionSource(getOverride: () => PositionOverride | undefined): PositionSource {
  const { position } = thisDevice;

  function getPermissionOverride(): PositionPermission | undefined {
    const override = getOverride();
    if (!override) return undefined;
    return override.mode === 'denied' ? 'denied' : 'granted';
  }

  async function getCurrentFix(options?: { silent: boolean }): Promise<Fix | null> {
    const override = getOverride();
    if (!override) return position.currentFix(options);
    return override.mode === 'denied'
      ? null
      : { ...override.point, accuracyM: SIMULATED_ACCURACY_M };
  }

  return {
    ...position,
    permission: async () => getPermissionOverride() ?? position.permission(),
    requestPermission: async () => getPermissionOverride() ?? position.requestPermission(),
    currentFix: getCurrentFix,
    sampler: pollingSampler(getCurrentFix),
  };
}

/** Creates a device with its own storage namespace, whose clock and position follow `state`. */
export function createSimulatedDevice(
  name: string,
  state: Observable<DevState | undefined>,
): Device {
  return {
    ...thisDevice,
    storage: prefixStorage(thisDevice.storage, `${name}.`),
    secrets: prefixSecrets(thisDevice.secrets, `${name}.`),
    clock: { now: () => Date.now() + (state.get()?.clockOffsetMs ?? 0) },
    position: createPositionSource(() => state.get()?.positions[name]),
  };
}
