import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

const isStartingValue = (form, name, value) =>
  hashKey([value]) === hashKey([form.formState.defaultValues[name]]);

const isEdited = (form, name) => !isStartingValue(form, name, form.getValues(name));

/** Those of the parsed `values` whose fields, of the same names, were edited or are in `also`. */
export const editedOf = (form, values, also = []) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => isEdited(form, name) || also.includes(name)),
  );

/**
 * A form that checks itself with the same `domain/` schema as the server. A field follows
 * `defaultValues` until it is edited, so it shows what a colleague has saved meanwhile.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const latest = JSON.stringify(defaultValues);
  useEffect(() => {
    for (const [name, defaultValue] of Object.entries(JSON.parse(latest))) {
      if (isEdited(form, name) || isStartingValue(form, name, defaultValue)) continue;
      // resetField passes over a field that has never been shown.
      form.register(name);
      form.resetField(name, { defaultValue });
    }
  }, [form, latest]);
  return form;
}
