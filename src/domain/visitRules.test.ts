import type { Photo } from './photo';
import { createRecordDetail, type RecordDetail } from './recordDetail';
import { findVisitError } from './visitRules';

function buildPhotos(photoCount: number, pairedPhotoId: string | null = null) {
  return Array.from(
    { length: photoCount },
    (_, index) => ({ id: `photo-${index}`, pairedPhotoId }) as Photo,
  );
}

function buildDetail(
  photoCount = 0,
  customerId: string | null = null,
): RecordDetail {
  const seed = { title: 'Panel', severity: 'low', equipmentId: null } as const;
  return {
    ...createRecordDetail('record', { ...seed, customerId }, ''),
    photos: buildPhotos(photoCount),
  };
}

test('accepts 50 records with 60 photos', () => {
  const records = [
    buildDetail(30),
    buildDetail(30),
    ...Array(48).fill(buildDetail()),
  ];
  expect(findVisitError(records)).toBeNull();
});

test.each([
  ['no record', [], 'visitEmpty'],
  ['51 records', Array(51).fill(buildDetail()), 'visitRecordLimit'],
  [
    '61 photos',
    [30, 30, 1].map(count => buildDetail(count)),
    'visitPhotoLimit',
  ],
  [
    'two customers',
    [buildDetail(0, 'a'), buildDetail(0, 'b')],
    'mixedCustomers',
  ],
  [
    'a customer beside none',
    [buildDetail(0, 'a'), buildDetail()],
    'mixedCustomers',
  ],
])('refuses %s', (_, records, expectedCode) => {
  expect(findVisitError(records)?.code).toBe(expectedCode);
});

test("counts a follow-up's earlier photos", () => {
  const followUp = {
    ...buildDetail(),
    photos: buildPhotos(30, 'photo-0'),
    previous: buildDetail(1),
  };
  expect(findVisitError([followUp, buildDetail(1)])?.code).toBe(
    'visitPhotoLimit',
  );
});
