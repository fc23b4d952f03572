import {
  addRecord,
  addVisitReport,
  markApproved,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import type { ReportSubject } from '../../domain/report';
import type { SignatureFields } from '../../domain/signature';
import { getSubjectEntity } from '../../domain/visitDetail';
import { computeContentHash } from '../approval/contentHash';
import { loadSubjectDetail } from '../approval/loadSubjectDetail';
import { changeRecord } from '../records/changeRecord';
import { loadSettings } from '../settings/loadSettings';
import { addSignature } from './addSignature';
import { deleteSignature } from './deleteSignature';

const fields: SignatureFields = {
  signerName: 'Mara Lind',
  role: 'technician',
  strokesSvg: 'M10 10L90 40',
};

describe.each(['record', 'visit'] as const)('on a %s', kind => {
  async function createSubject() {
    const context = await createTestContext();
    const { id } = await addRecord(context);
    const subject: ReportSubject =
      kind === 'record' ? { kind, id } : await addVisitReport(context, [id]);
    const loadDetail = () => loadSubjectDetail(context, subject);
    return {
      context,
      subject,
      loadDetail,
      sign: (changes: Partial<SignatureFields> = {}, replacedId?: string) =>
        addSignature(context, subject, { ...fields, ...changes }, replacedId),
      editFinding: () =>
        changeRecord(context, { id }, ({ record }) => ({
          record: { ...record, finding: 'Changed later' },
        })),
      async getStaleFlags() {
        const detail = await loadDetail();
        const hash = await computeContentHash(
          context.services,
          detail,
          'signature',
        );
        return detail.signatures.map(each => each.signedContentHash !== hash);
      },
    };
  }

  it('keeps a signature current when another person signs', async () => {
    const { sign, getStaleFlags } = await createSubject();
    await sign();
    await sign({ role: 'customer' });

    expect(await getStaleFlags()).toEqual([false, false]);
  });

  it('makes a signature stale when the finding changes', async () => {
    const { sign, editFinding, getStaleFlags } = await createSubject();
    await sign();
    await editFinding();

    expect(await getStaleFlags()).toEqual([true]);
  });

  it('replaces a stale signature on Sign Again', async () => {
    const { sign, editFinding, loadDetail, getStaleFlags } =
      await createSubject();
    await sign();
    await editFinding();
    await sign({}, (await loadDetail()).signatures[0].id);

    expect(await getStaleFlags()).toEqual([false]);
  });

  it('refuses an eleventh signature', async () => {
    const { sign } = await createSubject();
    for (let index = 0; index < 10; index++) {
      await sign();
    }

    await expect(sign()).rejects.toMatchObject({ code: 'signatureLimit' });
  });

  it.each([
    { signerName: '  ' },
    { strokesSvg: '' },
    { strokesSvg: 'M1 1"/>' },
  ])('refuses %j', async changes => {
    const { sign } = await createSubject();

    await expect(sign(changes)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it("remembers the technician's name and not the customer's", async () => {
    const { context, sign } = await createSubject();
    await sign({ signerName: ' Mara Lind ' });
    await sign({ signerName: 'Jon Berg', role: 'customer' });

    expect((await loadSettings(context)).technicianName).toBe('Mara Lind');
  });

  it('makes the approval stale when a signature is deleted', async () => {
    const { context, subject, sign, loadDetail } = await createSubject();
    await sign();
    await markApproved(context, subject);
    const [{ id }] = (await loadDetail()).signatures;
    await deleteSignature(context, subject, id);

    const detail = await loadDetail();
    expect(detail.signatures).toEqual([]);
    expect(getSubjectEntity(detail).approvalStale).toBe(true);
  });
});
