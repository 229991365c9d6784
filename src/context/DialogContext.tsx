import { createContext, useMemo, useState, type ReactNode } from 'react';
import { Button } from '../components/atoms/Button';
import type { ButtonVariant } from '../components/atoms/buttonVariants';
import { Dialog } from '../components/organisms/Dialog';
import { useLocale } from '../i18n/LocaleContext';
import { useRequiredContext } from './useRequiredContext';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ChoiceOptions<Value> extends DialogText {
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

export interface ConfirmOptions extends DialogText {
  confirmLabel: string;
}

interface Dialogs {
  /** Resolves to the value of the selected choice, or to null if the dialog is cancelled. */
  requestChoice<const Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  /** Asks before a destructive action. Resolves to true if it is confirmed. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
  /** Shows a dialog whose only button is OK. */
  showAlert(text: DialogText): void;
}

interface DialogRequest extends ChoiceOptions<unknown> {
  resolve(value: unknown): void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const { t } = useLocale();
  // The first request is visible; later ones wait for it.
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [request] = requests;

  const dialogs = useMemo((): Dialogs => {
    const requestChoice: Dialogs['requestChoice'] = options =>
      new Promise(resolve => setRequests(current => [...current, { ...options, resolve }]));

    return {
      requestChoice,
      showAlert: text => requestChoice({ ...text, choices: [] }),
      requestConfirmation: async ({ confirmLabel, ...text }) =>
        (await requestChoice({
          ...text,
          choices: [{ value: true, label: confirmLabel, variant: 'danger' }],
        })) ?? false,
    };
  }, []);

  function closeDialog(value: unknown) {
    setRequests(current => current.filter(pending => pending !== request));
    request?.resolve(value);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {request && (
        <Dialog title={request.title} message={request.message} onClose={() => closeDialog(null)}>
          {request.choices.map(({ value, label, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => closeDialog(value)}
            />
          ))}
          <Button
            label={
              request.cancelLabel ?? t(request.choices.length > 0 ? 'common.cancel' : 'common.ok')
            }
            variant="secondary"
            onPress={() => closeDialog(null)}
          />
        </Dialog>
      )}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
