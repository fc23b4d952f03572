import { joinDetails } from './joinDetails';

it('omits absent and blank parts', () => {
  expect(joinDetails(['Main panel', null, ' ', 'Plant room'])).toBe(
    'Main panel · Plant room',
  );
});

it('isolates each part beside right-to-left text', () => {
  expect(joinDetails(['شركة', '8 Example Quay'])).toBe(
    '\u2068شركة\u2069 · \u20688 Example Quay\u2069',
  );
});
