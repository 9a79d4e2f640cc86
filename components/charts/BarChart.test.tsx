import { render, screen } from '@testing-library/react-native';

import { BarChart } from '@/components/charts/BarChart';

function drawDay(value: number | null) {
  render(<BarChart bars={[{ label: 'Mon', value, callout: 'Monday' }]} summary="Steps" />);
}

test('a day without a value is a dash', () => {
  drawDay(null);

  expect(screen.getByTestId('chart-dash')).toBeOnTheScreen();
});

test('a day of zero steps is not a dash', () => {
  drawDay(0);

  expect(screen.queryByTestId('chart-dash')).toBeNull();
});
