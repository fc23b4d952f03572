import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

type TextKey<Values> = {
  [Key in keyof Values]: string extends Values[Key] ? Key : never;
}[keyof Values];

export interface ValidatedForm<Values, Output> {
  values: Values;
  /** Empty until the first `validate`, then updated on each edit. */
  errors: Partial<Record<keyof Values, string>>;
  isDirty: boolean;
  setValue<Key extends keyof Values>(key: Key, value: Values[Key]): void;
  /** Spread into a `TextField`. */
  getFieldProps(key: TextKey<Values>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
  /** Returns the parsed values, or null after revealing the errors. */
  validate(): Output | null;
}

/**
 * Form state over a zod object schema. `messages` gives the text for issue
 * messages other than `required` and `tooLong`, or replaces the text of those.
 */
export function useValidatedForm<Values extends object, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
  messages: Record<string, string> = {},
): ValidatedForm<Values, Output> {
  const { t } = useTranslation();
  const [pristineValues] = useState(initialValues);
  const [values, setValues] = useState<Values>(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);

  const issueMessages: Record<string, string | undefined> = {
    required: t('common.validation.required'),
    tooLong: t('common.validation.tooLong'),
    ...messages,
  };
  const errors: ValidatedForm<Values, Output>['errors'] = {};
  const issues = showsErrors ? schema.safeParse(values).error?.issues : [];
  for (const { path, message } of issues ?? []) {
    errors[path[0] as keyof Values] ??=
      issueMessages[message] ?? t('common.validation.invalid');
  }

  function setValue(key: keyof Values, value: unknown): void {
    setValues(current => ({ ...current, [key]: value }));
  }

  return {
    values,
    errors,
    isDirty: (Object.keys(values) as (keyof Values)[]).some(
      key => values[key] !== pristineValues[key],
    ),
    setValue,
    getFieldProps: key => ({
      value: String(values[key]),
      error: errors[key],
      onChangeText: text => setValue(key, text),
    }),
    validate() {
      setShowsErrors(true);
      return schema.safeParse(values).data ?? null;
    },
  };
}
