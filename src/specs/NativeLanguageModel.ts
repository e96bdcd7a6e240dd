import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Apple's on-device model. Null on Android, where ML Kit's Prompt API would send usage metrics to Google. */
export interface Spec extends TurboModule {
  isAvailable(): boolean;
  /** Resolves with one to three of `options`, chosen by guided generation. */
  chooseOptions(
    instructions: string,
    prompt: string,
    options: string[],
  ): Promise<string[]>;
}

export default TurboModuleRegistry.get<Spec>('LanguageModel');
