import fc from 'fast-check';
import { joinParts, markup, renderText } from './markup';

const ENTITIES = { lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' };
const hostileText = fc.string({
  unit: fc.constantFrom('<', '>', '&', '"', "'", '&amp;', '</p>', 'a', '😀'),
});

test('no text can open a tag or leave an attribute', () => {
  fc.assert(
    fc.property(hostileText, text => {
      expect(markup`${text}`.html).not.toMatch(/[<>"']/);
    }),
    { seed: 1 },
  );
});

test('escaped text decodes to the original', () => {
  fc.assert(
    fc.property(hostileText, text => {
      const decodedText = markup`${text}`.html.replace(
        /&(lt|gt|quot|#39|amp);/g,
        (_, name: keyof typeof ENTITIES) => ENTITIES[name],
      );
      expect(decodedText).toBe(text);
    }),
    { seed: 1 },
  );
});

test('nested markup is escaped once', () => {
  expect(markup`<p>${[markup`<b>${'&'}</b>`, null, 0]}</p>`.html).toBe(
    '<p><b>&amp;</b>0</p>',
  );
});

test('separates only the parts that are present', () => {
  expect(joinParts(['A', ' ', 'B'].map(renderText))?.html).toBe(
    '<bdi>A</bdi> · <bdi>B</bdi>',
  );
});
