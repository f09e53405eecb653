import type { ReactNode } from "react";

import { TextField } from "./TextField";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** Filters a list that is already loaded. */
export function SearchField(props: SearchFieldProps): ReactNode {
  return <TextField icon="search" autoCorrect={false} returnKeyType="search" {...props} />;
}
