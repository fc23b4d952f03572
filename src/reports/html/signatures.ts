import { SIGNATURE_VIEW_BOX } from '../../domain/signature';
import { signatureColors } from '../../theme/colors';
import type { SectionContent, SignatureContent } from '../reportContent';
import {
  groupItems,
  renderColumns,
  renderRowSection,
  renderUnreadableCount,
  type RenderContext,
} from './blocks';
import {
  joinParts,
  markup,
  renderText,
  type Fragment,
  type Markup,
} from './markup';

function renderSignature(
  { t, formatters }: RenderContext,
  signature: SignatureContent,
): Markup {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return markup`<div class="strokes"><svg viewBox="0 0 ${width} ${height}"><path d="${signature.strokesSvg}" fill="none" stroke="${signatureColors.ink}" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/></svg></div>
    <div><b>${renderText(signature.signerName)}</b></div>
    <div class="small">${joinParts([
      t(`report.role.${signature.role}`),
      formatters.formatDateTime(signature.signedAt),
    ])}</div>
    ${signature.isOutdated && markup`<div class="warning">${t('report.signedBeforeChanges')}</div>`}`;
}

export function renderSignatures(
  context: RenderContext,
  { items, unreadableCount }: SectionContent<SignatureContent>,
): Fragment {
  const cells = items.map(signature => renderSignature(context, signature));
  return renderRowSection(context.t('report.signatures'), [
    ...groupItems(cells, 2).map(([first, second = null]) =>
      renderColumns([first, second], 'box'),
    ),
    renderUnreadableCount(context, unreadableCount),
  ]);
}
