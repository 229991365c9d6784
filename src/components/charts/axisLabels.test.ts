import { selectAxisLabels } from './axisLabels';
import { getColumnPosition } from './plotGeometry';

const listTexts = (labels, plotWidth) =>
  selectAxisLabels(labels, plotWidth).map(label => label.text);

it('includes the emphasised label in an even selection', () => {
  const labels = Array.from({ length: 31 }, (_, index) => ({
    text: String(index + 1),
    position: getColumnPosition(index, 31),
    isEmphasized: index === 7,
  }));

  expect(listTexts(labels, 300)).toEqual(['4', '8', '12', '16', '20', '24', '28']);
});

it.each([
  [0.5, ['Dec 28', 'Today', 'Feb 9']],
  [0.2, ['Dec 28', 'Feb 9']],
])('keeps a label at position %d only if it overlaps no other', (position, expectedTexts) => {
  const labels = [
    { text: 'Dec 28', position: 0, align: 'left' },
    { text: 'Today', position },
    { text: 'Feb 9', position: 1, align: 'right' },
  ];

  expect(listTexts(labels, 300)).toEqual(expectedTexts);
});
