import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { fitsLength } from '../../domain/limits';
import { useFormatters } from '../../hooks/useFormatters';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { useInputText } from './useInputText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  value: string;
  onChangeText(text: string): void;
  error?: string | null;
  hint?: string;
  /** In code points. An edit that exceeds it is refused with an error. */
  maxLength?: number;
  /** The initial height of a `multiline` field, which grows with its text. */
  minLineCount?: number;
  /** `title` is the borderless heading of an editor. */
  variant?: 'outlined' | 'title';
  /** Controls inside the outline, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  value,
  onChangeText,
  error,
  hint,
  maxLength,
  variant = 'outlined',
  minLineCount = variant === 'title' ? 1 : 3,
  leading,
  trailing,
  style,
  multiline,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [text, setTypedText] = useInputText(value);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isEditRefused, setIsEditRefused] = useState(false);

  function applyEdit(nextText: string): void {
    const exceedsLimit =
      maxLength !== undefined && !fitsLength(nextText, maxLength);
    setIsEditRefused(exceedsLimit);
    if (!exceedsLimit) {
      setTypedText(nextText);
      onChangeText(nextText);
    }
  }

  const message =
    isEditRefused && maxLength !== undefined
      ? t('common.validation.maxLength', { max: formatInteger(maxLength) })
      : error;
  const isOutlined = variant === 'outlined';
  const minHeight = minLineCount * typography.body.lineHeight + 2 * spacing.md;

  return (
    <Field
      label={hideLabel ? undefined : label}
      error={message}
      hint={hint}
      style={style}
    >
      <View
        style={[
          styles.frame,
          isOutlined && styles.outlined,
          isFocused && styles.focused,
          !!message && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          {...(secureTextEntry && {
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          value={text}
          onChangeText={applyEdit}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !isOutlined && styles.title,
            multiline && [styles.multiline, { minHeight }],
            multiline && isOutlined && styles.paragraph,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={
              isRevealed ? t('common.hidePassword') : t('common.showPassword')
            }
            tone="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.border,
  },
  outlined: {
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  title: {
    ...typography.largeTitle,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
  },
  multiline: { textAlignVertical: 'top' },
  paragraph: { lineHeight: typography.body.lineHeight },
}));
