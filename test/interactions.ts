import { act, fireEvent, screen } from '@testing-library/react-native';

// An asynchronous act also flushes the store updates that a press causes, such as persisting an edit.
async function pressElement(role: 'button' | 'checkbox' | 'radio', name: string | RegExp): Promise<void> {
  const element = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export const pressButton = (name: string | RegExp): Promise<void> => pressElement('button', name);
export const pressCheckbox = (name: string | RegExp): Promise<void> => pressElement('checkbox', name);
export const pressRadio = (name: string | RegExp): Promise<void> => pressElement('radio', name);

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
