import { Fragment } from 'react';

/** Replaces react-native-sortables with cells that cannot be dragged. */
export const Sortable = {
  Grid: ({ data, renderItem }) =>
    data.map((item, index) => (
      <Fragment key={item.id ?? item}>{renderItem({ item, index })}</Fragment>
    )),
  Handle: ({ children }) => children,
};
