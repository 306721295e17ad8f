import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing FormBody to a field. Null in a sheet. */
export const FormScrollContext = createContext<((fieldView: View) => void) | null>(null);
