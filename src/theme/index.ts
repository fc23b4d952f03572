export * from './colors';
export * from './createThemedStyles';
export * from './severityIcons';
export * from './ThemeProvider';
export * from './tokens';
