import { addPhoto, addRecord, addVisitReport } from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { createJpeg } from '../../../test/images';
import { printReport } from '../../../test/reportBuilders';
import { createId } from '../../encryption/primitives';
import { storeCapturedPhoto } from '../../usecases/photos/storeCapturedPhoto';
import { changeRecord } from '../../usecases/records/changeRecord';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

it('names the record in the photo heading of a visit report only', async () => {
  const record = await addRecord(context, { title: 'Feeder' });
  await addPhoto(context, record.id);
  const visit = await addVisitReport(context, [record.id]);

  expect((await printReport(context, visit)).text).toContain(
    'Photos · 1. Feeder',
  );
  expect((await printReport(context, record)).html).toContain(
    '<h3>Photos</h3>',
  );
});

it('prints a portrait pair smaller than an unpaired portrait photo', async () => {
  const size = { width: 300, height: 400 };
  const previous = await addRecord(context);
  const earlierPhoto = await addPhoto(context, previous.id, size);
  const followUp = await addRecord(context, { previousRecordId: previous.id });
  await storeCapturedPhoto(
    context,
    { id: followUp.id },
    await createJpeg(size),
    earlierPhoto.id,
  );
  await addPhoto(context, followUp.id, size);

  const { html } = await printReport(context, followUp);
  const [beforeWidth, afterWidth, unpairedWidth] = [
    ...html.matchAll(/<img[^>]+style="width:([\d.]+)%/g),
  ].map(match => Number(match[1]));
  expect(beforeWidth).toBe(afterWidth);
  expect(afterWidth).toBeLessThan(unpairedWidth);
});

it.each([
  [null, false, false],
  ['2027-03-20', false, true],
  [null, true, true],
])(
  'with dueDate=%s and done=%s, the Due column is present: %s',
  async (dueDate, done, expected) => {
    const record = await addRecord(context);
    await changeRecord(context, { id: record.id }, () => ({
      actions: [
        {
          id: createId(context.services),
          recordId: record.id,
          text: 'Replace the lug',
          position: 0,
          dueDate,
          done,
        },
      ],
    }));

    const { html } = await printReport(context, record);
    expect(html.includes('>Due</th>')).toBe(expected);
  },
);
