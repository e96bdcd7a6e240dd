import { createContext, use } from 'react';
import { lightColors, type Colors } from '../theme/colors';

export const ColorsContext = createContext(lightColors);

export const useColors = (): Colors => use(ColorsContext);
