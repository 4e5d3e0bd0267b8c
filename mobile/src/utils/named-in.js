/** The `{ id, name }` that a record or an address holds as, say, `siteId` and `siteName`, or null. */
export const namedIn = (fields, which) =>
  fields?.[`${which}Id`]
    ? { id: fields[`${which}Id`], name: fields[`${which}Name`] ?? `One ${which}` }
    : null;
