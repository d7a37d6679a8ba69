import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last element with `role` and the accessible `name`: an open sheet renders last. */
export async function pressControl(name, role = 'button') {
  const elements = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(elements[elements.length - 1]));
}

export async function fillField(label, text) {
  const elements = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(elements[elements.length - 1], text));
}
