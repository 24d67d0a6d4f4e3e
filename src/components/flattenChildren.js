import { Children, Fragment } from 'react';

/**
 * @param {import('react').ReactNode} children
 * @returns {import('react').ReactElement[]} The non-empty children, with fragments replaced by
 *   their contents. Each element has a unique key.
 */
export function flattenChildren(children) {
  return Children.toArray(
    Children.map(children, (child) =>
      child?.type === Fragment ? flattenChildren(child.props.children) : child,
    ),
  );
}
