import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';

import { describeIssue } from './validation-messages';

export type ZodForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & {
  schema: z.ZodType;
  messages: Partial<Record<string, string>>;
};

function getFieldSchema(schema: z.ZodType, name: string): z.ZodType | undefined {
  return schema instanceof z.ZodObject ? schema.shape[name] : undefined;
}

export function getMaxLength(schema: z.ZodType, name: string) {
  const fieldSchema = getFieldSchema(schema, name);
  const valueSchema = fieldSchema instanceof z.ZodOptional ? fieldSchema.unwrap() : fieldSchema;
  return valueSchema instanceof z.ZodString ? (valueSchema.maxLength ?? undefined) : undefined;
}

/** Trims strings as the server does. A blank string that its field would reject counts as absent. */
function normalizeValues<Values extends FieldValues>(schema: z.ZodType, values: Values) {
  const entries = Object.entries(values).map(([name, value]) => {
    if (typeof value !== 'string') return [name, value];
    const text = value.trim();
    const isAbsent = text === '' && getFieldSchema(schema, name)?.safeParse(text).success === false;
    return [name, isAbsent ? undefined : text];
  });
  return Object.fromEntries(entries) as Values;
}

/** Gives each top-level field the first issue in its value. */
function buildFieldErrors<Values extends FieldValues>({ issues }: z.ZodError) {
  const errors: Record<string, FieldError> = {};
  for (const { path, code, message } of issues) errors[String(path[0] ?? '')] ??= { type: code, message };
  return errors as FieldErrors<Values>;
}

/**
 * A react-hook-form form validated by a generated schema. zod measures strings in Unicode code points,
 * like the server. `messages` replaces the wording of every error of a field.
 */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  messages: NoInfer<Partial<Record<keyof Input & string, string>>> = {},
): ZodForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    // Under Metro, @hookform/resolvers would add a second, CommonJS copy of react-hook-form to the bundle.
    resolver(values) {
      const result = schema.safeParse(normalizeValues(schema, values), {
        error: (issue) => messages[String(issue.path?.[0])] ?? describeIssue(issue),
      });
      return result.success
        ? { values: result.data, errors: {} }
        : { values: {}, errors: buildFieldErrors<Input>(result.error) };
    },
  });
  // Extended in place, because callers rely on the stable identity of the form object.
  return Object.assign(form, { schema, messages });
}
