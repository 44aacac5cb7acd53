import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

// An asynchronous act also flushes the store updates that a press causes, such as persisting an edit.
async function pressElement(role: 'button' | 'checkbox' | 'radio' | 'switch', name: Name): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export const pressButton = (name: Name): Promise<void> => pressElement('button', name);
export const pressCheckbox = (name: Name): Promise<void> => pressElement('checkbox', name);
export const pressRadio = (name: Name): Promise<void> => pressElement('radio', name);
export const pressSwitch = (name: Name): Promise<void> => pressElement('switch', name);

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
