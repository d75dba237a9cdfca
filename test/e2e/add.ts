/** Adds a record with the buttons of these names. `choice` is a chip to pick first, or a step of its own. */
export const addingWith = (addButton, saveButton) => async (app, place, fields, choice?) => {
  await app.goTo(...place);
  await app.press(addButton);
  await (typeof choice === 'string' ? app.choose(choice) : choice?.());
  await app.fill(fields);
  await app.press(saveButton);
};

export const add = addingWith('Add', 'Save');
