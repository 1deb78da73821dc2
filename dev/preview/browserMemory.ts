import { clear, createStore, del, entries, set } from 'idb-keyval';
import type { DeviceMemory } from '../fakes/deviceMemory';

export type DeviceName = 'watch' | 'phone';

const MEMORY_PARTS = ['values', 'secrets', 'files'] as const;

/** Incremented by `clearBrowserMemory`, so that late writes of an uninstalled app are dropped. */
const generations: Record<DeviceName, number> = { watch: 0, phone: 0 };

function openStore(
  deviceName: DeviceName,
  part: keyof DeviceMemory,
): ReturnType<typeof createStore> {
  return createStore(`nonet-${deviceName}-${part}`, part);
}

/** Returns a map that writes each change through to IndexedDB. */
async function loadMap<Value>(
  deviceName: DeviceName,
  part: keyof DeviceMemory,
): Promise<Map<string, Value>> {
  const store = openStore(deviceName, part);
  const generation = generations[deviceName];
  const map = new Map(await entries<string, Value>(store));
  map.set = (key, value) => {
    if (generation === generations[deviceName]) {
      set(key, value, store);
    }
    return Map.prototype.set.call(map, key, value);
  };
  map.delete = key => {
    if (generation === generations[deviceName]) {
      del(key, store);
    }
    return Map.prototype.delete.call(map, key);
  };
  return map;
}

/** Loads a device's memory, which survives a page reload. */
export async function loadBrowserMemory(
  deviceName: DeviceName,
): Promise<DeviceMemory> {
  return {
    values: await loadMap(deviceName, 'values'),
    secrets: await loadMap(deviceName, 'secrets'),
    files: await loadMap(deviceName, 'files'),
  };
}

export async function clearBrowserMemory(
  deviceName: DeviceName,
): Promise<void> {
  generations[deviceName]++;
  await Promise.all(
    MEMORY_PARTS.map(part => clear(openStore(deviceName, part))),
  );
}
