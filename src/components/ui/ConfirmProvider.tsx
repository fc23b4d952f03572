import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from './Button';
import { Dialog } from './Dialog';

export interface ChoiceOptions<Value extends string> {
  title: string;
  message?: string;
  /** The cancelling choice first, the main choice last. */
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Choose = <Value extends string>(
  options: ChoiceOptions<Value>,
) => Promise<Value | null>;

interface ChoiceRequest extends ChoiceOptions<string> {
  /** `choiceIndex` is null when the dialog was dismissed. */
  settle(choiceIndex: number | null): void;
}

const ChoiceContext = createContext<Choose | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ChoiceRequest | null>(null);
  const latestRequest = useRef<ChoiceRequest | null>(null);

  const choose = useCallback<Choose>(
    options =>
      new Promise(resolve => {
        // A second request, as from a double tap, dismisses the first.
        latestRequest.current?.settle(null);
        latestRequest.current = {
          ...options,
          settle: index =>
            resolve(index === null ? null : options.choices[index].value),
        };
        setRequest(latestRequest.current);
      }),
    [],
  );

  function closeDialog(choiceIndex: number | null): void {
    request?.settle(choiceIndex);
    setRequest(null);
  }

  return (
    <ChoiceContext value={choose}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => closeDialog(null)}
          actions={request.choices.map(({ label, variant }, index) => ({
            label,
            variant,
            onPress: () => closeDialog(index),
          }))}
        />
      )}
    </ChoiceContext>
  );
}

/** Asks a question in a dialog. Resolves to null when it is dismissed. */
export function useChoose(): Choose {
  const choose = useContext(ChoiceContext);
  if (!choose) {
    throw new Error('useChoose requires a UiProvider ancestor');
  }
  return choose;
}

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const choose = useChoose();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel, destructive }) => {
      const choice = await choose({
        title,
        message,
        choices: [
          {
            value: 'cancel',
            label: cancelLabel ?? t('common.cancel'),
            variant: 'secondary',
          },
          {
            value: 'confirm',
            label: confirmLabel,
            variant: destructive ? 'danger' : 'primary',
          },
        ],
      });
      return choice === 'confirm';
    },
    [choose, t],
  );
}
