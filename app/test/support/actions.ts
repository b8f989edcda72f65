import { fireEvent, screen } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(tabName: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(`${tabName} tab`));
}

export async function typeText(label: AccessibleName, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Completes an open date or time picker with YYYY-MM-DD or HH:MM. */
export async function pickDateOrTime(text: string): Promise<void> {
  await typeText(/^Picked /, text);
  await pressButton('Done');
}
