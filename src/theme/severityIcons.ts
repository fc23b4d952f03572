import type { Severity } from '../domain/record';

export const SEVERITY_ICONS = {
  info: 'information-circle',
  low: 'arrow-down-circle',
  medium: 'remove-circle',
  high: 'warning',
  critical: 'alert-circle',
} as const satisfies Record<Severity, string>;
