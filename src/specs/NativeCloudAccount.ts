import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The state of the device's iCloud account. Null on Android. */
export interface Spec extends TurboModule {
  /** Resolves with `FileManager.default.ubiquityIdentityToken != nil`. */
  isSignedIn(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('CloudAccount');
