import { createContext, useContext } from 'react';
import { palettes, type Palette } from './theme';

/** Wrap parts in `<Surface value="light">` and they take that ground's colours. */
export const Surface = createContext<keyof typeof palettes>('dark');

export const usePalette = (): Palette => palettes[useContext(Surface)];
