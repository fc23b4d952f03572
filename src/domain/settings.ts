import { z } from 'zod';
import { textSchema, timestampSchema } from './fieldSchemas';
import { LANGUAGES } from './languages';
import { SEVERITIES } from './record';
import { reportOptionsSchema } from './report';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  firstRunCompleted: z.boolean(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  defaultSeverity: z.enum(SEVERITIES),
  adsConsent: z.enum(['unknown', 'granted', 'denied']),
  /** Only the options that the user has chosen. */
  reportDefaults: reportOptionsSchema.partial(),
  technicianName: textSchema,
  lastBackupAt: timestampSchema.nullable(),
  backupReminderDismissedAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  firstRunCompleted: false,
  language: 'en',
  theme: 'system',
  defaultSeverity: 'medium',
  adsConsent: 'unknown',
  reportDefaults: {},
  technicianName: '',
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};
