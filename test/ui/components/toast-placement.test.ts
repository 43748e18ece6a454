import { getToastEdge } from '../../../src/ui/components/toast-placement';

const BODY_BOUNDS = { top: 120, bottom: 620, left: 0, width: 390 };

it.each([
  { control: 'in the header', pressY: 90, expectedEdge: 'bottom' },
  { control: 'in the upper half of the body', pressY: 200, expectedEdge: 'bottom' },
  { control: 'in the lower half of the body', pressY: 590, expectedEdge: 'top' },
  { control: 'under the body', pressY: 660, expectedEdge: 'bottom' },
])('selects the $expectedEdge edge for a control $control', ({ pressY, expectedEdge }) => {
  expect(getToastEdge({ bodyBounds: BODY_BOUNDS, pressY })).toBe(expectedEdge);
});
