/** What a fake device keeps across a restart of its app. */
export interface DeviceMemory {
  values: Map<string, string>;
  secrets: Map<string, string>;
  files: Map<string, Uint8Array>;
}

export function createDeviceMemory(): DeviceMemory {
  return { values: new Map(), secrets: new Map(), files: new Map() };
}
