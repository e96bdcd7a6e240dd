import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeWatchDelivery = {
  deliveryId: string;
  json: string;
};

/** The contract of each method is in docs/watch-protocol.md. */
export interface Spec extends TurboModule {
  getDeliveries(): Promise<NativeWatchDelivery[]>;
  sendReply(deliveryId: string, json: string): void;
  finishDelivery(deliveryId: string): Promise<void>;
  publishSnapshot(json: string): Promise<void>;
  /** Emits the `deliveryId` of each new delivery. */
  readonly onDelivery: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWatchChannel');
