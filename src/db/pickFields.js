/** Returns the entries of `object` that are named in `fields` and are not undefined. */
export function pickFields(object, fields) {
  const definedFields = fields.filter((field) => object[field] !== undefined);
  return Object.fromEntries(definedFields.map((field) => [field, object[field]]));
}
