import { useState } from 'react';
import isEqual from 'lodash-es/isEqual';
import type { z } from 'zod';

export interface FieldProps {
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

type TextFieldName<Values> = {
  [Name in keyof Values]-?: Values[Name] extends string ? Name : never;
}[keyof Values];

export interface Form<Values, Result> {
  values: Values;
  isDirty: boolean;
  hasVisibleErrors: boolean;
  /** The parsed values while they are all valid. */
  result: Result | undefined;
  setValues(changes: Partial<Values>): void;
  getFieldProps(name: TextFieldName<Values>): FieldProps;
  /** Returns `result`. From this call on, each invalid field shows its error. */
  validateValues(): Result | undefined;
}

export function useForm<Values extends object, Result>(
  schema: z.ZodType<Result, Values>,
  initialValues: NoInfer<Values>,
): Form<Values, Result> {
  const [cleanValues] = useState(initialValues);
  const [values, setAllValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const { data: result, error } = schema.safeParse(values);
  const visibleIssues = areErrorsVisible ? error?.issues : undefined;

  return {
    values,
    isDirty: !isEqual(values, cleanValues),
    hasVisibleErrors: visibleIssues !== undefined,
    result,
    setValues: changes => setAllValues(current => ({ ...current, ...changes })),
    getFieldProps: name => ({
      value: String(values[name]),
      error: visibleIssues?.find(issue => issue.path[0] === name)?.message,
      onChangeText: text =>
        setAllValues(current => ({ ...current, [name]: text })),
    }),
    validateValues: () => {
      setAreErrorsVisible(true);
      return result;
    },
  };
}
