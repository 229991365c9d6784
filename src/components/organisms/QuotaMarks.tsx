import { Fragment } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { QuotaDay } from '../../domain/books/quotaDays';
import { useTheme } from '../../theme';

const SIZE = 16;
const PITCH = 18;

// Each path is relative to the top left of its mark.
const DISC_PATH = 'm0,8 a8,8 0 1 0 16,0 a8,8 0 1 0 -16,0';
const MARKS = [
  {
    state: 'done',
    path: 'm4.5,8.3 l2.4,2.4 l4.6,-5',
    color: 'success',
    background: 'successSurface',
  },
  {
    state: 'incomplete',
    path: 'm5.3,5.3 l5.4,5.4 m0,-5.4 l-5.4,5.4',
    color: 'danger',
    background: 'dangerSurface',
  },
  { state: null, path: 'm5,8 h6', color: 'outline', background: null },
] as const;

/** A check, a cross or a dash for each day. It is decorative: its row's label has the figures. */
export function QuotaMarks({ states }: { states: readonly (QuotaDay['state'] | null)[] }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={states.length * PITCH} height={SIZE}>
      {MARKS.filter(mark => states.includes(mark.state)).map(mark => {
        const repeatPath = (path: string) =>
          states
            .map((state, index) => (state === mark.state ? `M${index * PITCH},0 ${path}` : ''))
            .join('');
        return (
          <Fragment key={mark.color}>
            {mark.background && <Path d={repeatPath(DISC_PATH)} fill={colors[mark.background]} />}
            <Path
              testID={`quota-marks-${mark.state ?? 'none'}`}
              d={repeatPath(mark.path)}
              fill="none"
              stroke={colors[mark.color]}
              strokeWidth={1.75}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}
