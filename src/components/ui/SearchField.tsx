import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputText } from './useInputText';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [text, setTypedText] = useInputText(value);
  return (
    <View style={styles.frame}>
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        value={text}
        onChangeText={nextText => {
          setTypedText(nextText);
          onChangeText(nextText);
        }}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.search,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
