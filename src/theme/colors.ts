import type { Category } from '../domain/category';

/** A foreground colour and the background on which it reaches 4.5:1. */
export interface Accent {
  color: string;
  tint: string;
}

const lightCategories: Record<Category, Accent> = {
  grocery: { color: '#15803D', tint: '#E8F7EE' },
  pharmacy: { color: '#BE185D', tint: '#FDECF3' },
  hardware: { color: '#A14E07', tint: '#FEF3E0' },
  bank: { color: '#1D4ED8', tint: '#E9F0FE' },
  post_office: { color: '#6D28D9', tint: '#F1ECFE' },
  other: { color: '#475569', tint: '#EEF1F5' },
};

const darkCategories: Record<Category, Accent> = {
  grocery: { color: '#4ADE80', tint: '#16301F' },
  pharmacy: { color: '#F9A8D4', tint: '#3A1A2A' },
  hardware: { color: '#FBBF24', tint: '#382A10' },
  bank: { color: '#93C5FD', tint: '#172847' },
  post_office: { color: '#C4B5FD', tint: '#2A2147' },
  other: { color: '#CBD5E1', tint: '#272C35' },
};

export const lightColors = {
  isDark: false,
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfacePressed: '#F1F3F5',
  text: '#1A1A1A',
  textSecondary: '#666B73',
  border: '#E9EBEE',
  ring: '#8B9099',
  primary: '#D93A00',
  /** Text and icons on `primary` or on an accent's `color`. */
  onAccent: '#FFFFFF',
  brand: { color: '#C93600', tint: '#FFF1EA' },
  danger: { color: '#C62828', tint: '#FDECEC' },
  success: lightCategories.grocery,
  warning: lightCategories.hardware,
  neutral: lightCategories.other,
  categories: lightCategories,
  header: '#D93A00',
  headerGradient:
    'linear-gradient(172deg, #FF4700 0%, #D93A00 38%, #C93600 100%)',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.18)',
  headerField: '#FFFFFF',
  toast: '#1A1A1A',
  onToast: '#FFFFFF',
  toastAction: '#FF9466',
  scrim: 'rgba(17, 17, 19, 0.5)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  isDark: true,
  background: '#111113',
  surface: '#1C1C1F',
  surfacePressed: '#27272B',
  text: '#F4F4F5',
  textSecondary: '#A1A1AA',
  border: '#2C2C31',
  ring: '#7C7C86',
  primary: '#FF7A45',
  onAccent: '#1A1A1A',
  brand: { color: '#FF7A45', tint: '#3A2016' },
  danger: { color: '#FF8A80', tint: '#3B1D1D' },
  success: darkCategories.grocery,
  warning: darkCategories.hardware,
  neutral: darkCategories.other,
  categories: darkCategories,
  header: '#1C1C1F',
  headerGradient: 'linear-gradient(172deg, #232327 0%, #1C1C1F 100%)',
  onHeader: '#F4F4F5',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  headerField: '#2C2C31',
  toast: '#38383E',
  onToast: '#F4F4F5',
  toastAction: '#FF9466',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Returns the background of a store's header, on which `onHeader` is legible. */
export const getStoreHeaderColor = (
  { isDark, categories }: Colors,
  category: Category,
): string => (isDark ? categories[category].tint : categories[category].color);
