import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses the first of several buttons that share `name`. */
export async function pressFirstButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name, disabled: false }))[0]);
}

export async function pressTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

/** Chooses `optionName` in the `FormSelectField` labelled `label`. */
export async function selectOption(label: string, optionName: string | RegExp) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

/** Enters `yyyy-MM-dd` or `HH:mm` in the `FormDateTimeField` labelled `label`. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField('Picker value', value);
  await pressButton('Done');
}

export async function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Types `text` into the mark cell labelled `label`, which a press turns into an input. */
export async function enterMark(label: string, text: string) {
  fireEvent.press(await screen.findByLabelText(label));
  await fillField(label, text);
}
