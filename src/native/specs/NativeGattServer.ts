import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type CharacteristicWrite = {
  address: string;
  /** In lower case. */
  characteristicUuid: string;
  base64Value: string;
};

export interface Spec extends TurboModule {
  readonly onCharacteristicWrite: CodegenTypes.EventEmitter<CharacteristicWrite>;
  /** Emits the address of any device that disconnects from the phone. */
  readonly onDeviceDisconnected: CodegenTypes.EventEmitter<string>;
  /** Replaces a running server. Resolves once the service is advertised. */
  startServer(
    serviceUuid: string,
    notifiableUuid: string,
    writableUuids: ReadonlyArray<string>,
  ): Promise<void>;
  /** Resolves on `onNotificationSent`. Only one call may be pending. */
  sendNotification(address: string, base64Value: string): Promise<void>;
  /** Rejects the pending call, if there is one. */
  stopServer(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NonetGattServer');
