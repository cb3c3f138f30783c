import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  /** `description` and `leading` appear only in a sheet. */
  description?: string;
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

export interface MultiChoiceProps<Value> {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => void;
}
