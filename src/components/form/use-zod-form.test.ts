import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';

import { useZodForm } from './use-zod-form';

test('an issue in a nested value is the error of its top-level field', async () => {
  const schema = z.object({ location: z.object({ lat: z.number().max(90) }) });
  const { result } = renderHook(() => useZodForm(schema, { location: { lat: 91 } }));

  await act(() => result.current.trigger());

  expect(result.current.getFieldState('location').error?.message).toBe('Choose no more than 90.');
});

test('an issue that names no field prevents the submission', async () => {
  const schema = z.object({ name: z.string() }).refine(() => false);
  const onSubmit = jest.fn();
  const { result } = renderHook(() => useZodForm(schema, { name: 'Inês' }));

  await act(() => result.current.handleSubmit(onSubmit)());

  expect(onSubmit).not.toHaveBeenCalled();
});
