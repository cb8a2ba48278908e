import { Path, type PathProps } from 'react-native-svg';

type Props = Pick<PathProps, 'd' | 'transform'> & {
  style?: Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth' | 'strokeDasharray'>;
};

/** Victory supplies the props. Its own path also forwards props that an SVG path does not have. */
export function ShapePath({ d, transform, style = {} }: Props) {
  const { fill = 'none', stroke, strokeWidth, strokeDasharray } = style;
  return <Path {...{ d, transform, fill, stroke, strokeWidth, strokeDasharray }} />;
}
