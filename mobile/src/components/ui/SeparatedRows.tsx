import { Children, Fragment, isValidElement, type ReactNode } from "react";

interface SeparatedRowsProps {
  separator: ReactNode;
  children: ReactNode;
}

/** Puts `separator` between the child elements. A child that is `false` or null gets none. */
export function SeparatedRows({ separator, children }: SeparatedRowsProps): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && separator}
        {row}
      </Fragment>
    ));
}
