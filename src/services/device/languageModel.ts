import type { LanguageModel } from './categorizer.service';

/** Android has none: ML Kit's Prompt API sends usage metrics to Google. */
export const languageModel: LanguageModel | null = null;
