import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import { LineChart } from '@/components/charts/LineChart';

function drawMinutes(minutes: number[]) {
  render(
    <LineChart
      series={[{ label: 'Heart rate', points: minutes.map((x) => ({ x, y: 72 })) }]}
      xDomain={[0, 100]}
      maxGap={5}
      formatX={String}
      describePoint={({ x }) => `Minute ${x}`}
      summary="Heart rate today"
    />,
  );
}

function tapAt(locationX: number) {
  fireEvent(screen.getByLabelText('Heart rate today'), 'responderRelease', {
    nativeEvent: { locationX },
  });
}

test('the line is drawn in two pieces around a gap', () => {
  drawMinutes([0, 1, 60, 61]);

  expect(screen.getAllByTestId('chart-segment')).toHaveLength(2);
});

test('a lone point beside a dense line is drawn as a dot', () => {
  drawMinutes([...range(50), 90]);

  expect(screen.getAllByTestId('chart-dot')).toHaveLength(1);
});

test('a tap shows the nearest point', () => {
  drawMinutes([10, 90]);

  tapAt(0);

  expect(screen.getByText('Minute 10')).toBeOnTheScreen();
});

test('a second tap dismisses the call-out', () => {
  drawMinutes([10, 90]);

  tapAt(0);
  tapAt(0);

  expect(screen.queryByText('Minute 10')).toBeNull();
});
