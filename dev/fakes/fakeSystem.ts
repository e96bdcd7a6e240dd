import type { Language } from '../../src/domain/language';
import type {
  HapticEffect,
  Haptics,
  SystemFeatures,
} from '../../src/services/core/appServices';

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export const createFakeHaptics = (): FakeHaptics => {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: effect => playedEffects.push(effect) };
};

export interface FakeSystem extends SystemFeatures {
  deviceLanguage: Language;
  sharedTexts: string[];
  isKeptAwake: boolean;
  openLink(url: string): void;
}

export const createFakeSystem = (): FakeSystem => {
  const linkListeners = new Set<(url: string) => void>();
  const system: FakeSystem = {
    deviceLanguage: 'en',
    sharedTexts: [],
    isKeptAwake: false,
    getDeviceLanguage: () => system.deviceLanguage,
    shareText: async text => {
      system.sharedTexts.push(text);
    },
    setKeepAwake: isEnabled => {
      system.isKeptAwake = isEnabled;
    },
    subscribeToLinks: listener => {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    openLink: url => linkListeners.forEach(listener => listener(url)),
  };
  return system;
};
