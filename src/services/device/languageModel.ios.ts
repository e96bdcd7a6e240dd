// Importing this package throws on Android.
import { AppleFoundationModels } from '@react-native-ai/apple';
import type { LanguageModel } from './categorizer.service';

export const languageModel: LanguageModel | null = AppleFoundationModels;
