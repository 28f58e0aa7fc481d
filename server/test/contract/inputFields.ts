import { endpoints } from '@treuva/domain/contract/endpoints';

function listNestedFields({ fields = {}, innerType }, parentPath) {
  const children = innerType ? [[0, innerType]] : Object.entries(fields);
  return children.flatMap(([key, description]) => {
    const path = [...parentPath, key];
    return [{ ...description, path }, ...listNestedFields(description, path)];
  });
}

/** Returns yup's description of each input field at any depth, with a `path` like ['lines', 0]. */
export function listInputFields(name) {
  return listNestedFields(endpoints[name].input.describe(), []);
}

export function findFieldTest(field, testName) {
  return field.tests.find(test => test.name === testName);
}

export function getValue(input, path) {
  return path.reduce((value, key) => value?.[key], input);
}

/** Returns a copy of `input` with `value` at `path`. Missing objects and arrays are created. */
export function replaceValue(input, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}
