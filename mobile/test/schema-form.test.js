import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';
import { editedOf, useSchemaForm } from '@/hooks/use-schema-form';

const [LOBBY, SPA] = [{ id: 's_1' }, { id: 's_2' }];

test('untouched fields follow the record, edited ones stay, and only those are changes', async () => {
  const { result, rerender } = renderHook((record) => useSchemaForm(z.any(), record), {
    initialProps: { name: 'Stay', sites: [LOBBY, SPA], site: LOBBY },
  });
  const form = result.current;
  await act(async () => form.setValue('name', 'Typed'));
  for (const theirs of [
    { sites: [SPA], site: null },
    { sites: [], site: SPA },
  ]) {
    await act(async () => rerender({ name: 'Theirs', ...theirs }));
    expect(form.getValues()).toEqual({ name: 'Typed', ...theirs });
    expect(editedOf(form, form.getValues())).toEqual({ name: 'Typed' });
  }

  await act(async () => form.setValue('site', LOBBY));
  expect(editedOf(form, form.getValues())).toEqual({ name: 'Typed', site: LOBBY });
});
