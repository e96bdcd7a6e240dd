import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Google Play services' Block Store, holding UTF-8 text. Null on iOS. */
export interface Spec extends TurboModule {
  /** Resolves with false if Google Play services is missing, disabled or invalid. */
  isAvailable(): Promise<boolean>;
  /** Resolves with null only if `key` has no entry. Rejects on any failure. */
  readValue(key: string): Promise<string | null>;
  /** Sets `shouldBackupToCloud` if end-to-end encryption is available. */
  writeValue(key: string, value: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('BlockStore');
