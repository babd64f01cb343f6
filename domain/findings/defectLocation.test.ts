import { buildDefect, buildRoom } from '@/test/builders/documentBuilders';
import { formatDefectLocation } from './defectLocation';

test.each([
  [{ roomId: 'room-1' }, 'Living room'],
  [{ exteriorElement: 'airBricks' }, 'Air bricks'],
  [{}, 'General'],
])('names the location %j "%s"', (location, expected) => {
  expect(formatDefectLocation(buildDefect(location), [buildRoom()])).toBe(expected);
});
