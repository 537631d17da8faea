import { listTimeZones } from './timeZones';

it('lists a pinned zone first and only there', () => {
  const names = listTimeZones(['Asia/Tokyo', 'Asia/Tokyo']).map(({ name }) => name);

  expect(names.lastIndexOf('Asia/Tokyo')).toBe(0);
});

it('lists a pinned zone that the table lacks', () => {
  expect(listTimeZones(['UTC'])[0]).toMatchObject({ name: 'UTC', city: 'UTC' });
});
