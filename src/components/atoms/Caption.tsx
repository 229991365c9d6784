import { Text, type TextProps } from './Text';

/** Small secondary text: labels, hints and row details. */
export function Caption(props: TextProps) {
  return <Text preset="caption" color="textSecondary" {...props} />;
}
