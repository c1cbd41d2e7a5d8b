import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from './render-app';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Finds a Stock or Restock row by the item name that starts its label. */
export function getRow(itemName) {
  return getButton(new RegExp(`^${itemName}, `));
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', new RegExp(`^${name}($|,)`));
}

/** Delivers two presses before React renders the result of the first. */
export async function doubleTapButton(name) {
  const { onClick } = getButton(name).props;
  await act(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await advanceTime(0);
}

export async function fillField(label, text, index = 0) {
  await fireEvent.changeText(screen.getAllByLabelText(label)[index], text);
}

export async function swipeRow(itemName) {
  await fireEvent(getRow(itemName), 'accessibilityAction', {
    nativeEvent: { actionName: 'swipe' },
  });
  await advanceTime(0);
}

/** Opens the editor from the Stock tab and enters 6 bottles of 2 L, without a date. */
export async function enterWaterItem(name = 'Water 2L') {
  await pressButton('Add item');
  await fillField('Name', name);
  await selectOption('Water');
  await fillField('Quantity', '6');
  await fillField('Litres per bottle', '2');
}

export async function addWaterItem(name) {
  await enterWaterItem(name);
  await pressButton('+3 years');
  await pressButton('Save');
}

export async function openEditor(itemName) {
  await fireEvent.press(getRow(itemName));
  await pressButton('Edit');
}

/** Edits one field of an item, starting and ending on the Stock tab. */
export async function editItemField(itemName, label, text) {
  await openEditor(itemName);
  await fillField(label, text);
  await pressButton('Save');
  await pressButton('Back');
}

export async function markUsed(itemName, quantity) {
  await pressButton(`Mark ${itemName} as used`);
  await fillField('Quantity used', String(quantity));
  await pressButton(`Mark ${quantity} as used`);
}

export async function submitShareCode(text) {
  await fillField('Share code', text);
  await pressButton('Import');
}
