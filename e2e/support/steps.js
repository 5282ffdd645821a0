/** Presses the controls whose names have the translation `keys`, in order. */
export async function pressInOrder({ press, t }, keys) {
  for (const key of keys) await press(t(key));
}

/** Chooses the item with the translation `key` from the menu in the screen's header. */
export function chooseMenuItem(controls, key) {
  return pressInOrder(controls, ["common.more", key]);
}

/** Returns the `steps` of a scene that only chooses a menu item. */
export function createMenuSteps(key) {
  return (controls) => chooseMenuItem(controls, key);
}
