import { memoizeByReference } from '@weeklane/domain';
import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from '../styles/theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const getCachedFactory = memoizeByReference((createStyles: (theme: Theme) => object) =>
  memoizeByReference(createStyles),
);

/** `createStyles` must be a module-level function. It runs once for each theme, not once for each component. */
export function useThemedStyles<Styles extends object>(createStyles: (theme: Theme) => Styles): Styles {
  // The cache holds every factory's result, so it cannot keep their types apart.
  return getCachedFactory(createStyles)(useTheme()) as Styles;
}
