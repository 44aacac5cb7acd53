import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

type FormProps = {
  label: string;
  submitLabel: string;
  maxLength: number;
  initialName?: string;
  placeholder?: string;
  /** Returns the message for a name that cannot be used, or null. */
  validateName?: (name: string) => string | null;
  /** Receives the trimmed name. The caller closes the sheet. */
  onSubmit: (name: string) => void;
};

type Props = FormProps & { title: string; isOpen: boolean; onClose: () => void };

/** Asks for one name. */
export function NameSheet({ title, isOpen, onClose, ...formProps }: Props): ReactElement {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({
  submitLabel,
  initialName = '',
  validateName,
  onSubmit,
  ...fieldProps
}: FormProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleChange(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function handleSubmit(): void {
    const name = text.trim();
    const message = name === '' ? 'Enter a name.' : (validateName?.(name) ?? null);
    setErrorMessage(message);
    if (message === null) onSubmit(name);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        returnKeyType="done"
        value={text}
        errorMessage={errorMessage}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button label={submitLabel} onPress={handleSubmit} />
    </>
  );
}
