import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../atoms/Divider';

/** Draws a divider between each pair of child elements. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
