import { html } from './html';
import { createExcerpt, renderPoints } from './text';

test('html escapes text once, also in arrays and nested templates', () => {
  const nested = html`<b>${'&amp;'}</b>`;

  expect(html`<p title="${`"'`}">${['<i>', nested, 0, false, null]}</p>`.source).toBe(
    '<p title="&quot;&#39;">&lt;i&gt;<b>&amp;amp;</b>0</p>',
  );
});

test.each([
  ['Sort\r\n\r\nFile', 2],
  ['08.30 briefing\n1.5 hours of filing', 2],
  ['One line', 0],
  ['1. Sort\n2. File', 0],
  ['a) Sort\nb) File', 0],
  ['Steps:\n- Sort\n- File', 0],
])('renderPoints(%j) adds %i bullets', (text, bulletCount) => {
  expect(html`${renderPoints(text)}`.source.split('<li')).toHaveLength(bulletCount + 1);
});

test('a list pasted from Word prints like a typed one', () => {
  expect(renderPoints('\uf0b7\tSort\u00a0 letters\r\n\uf0a7\tFile')).toEqual(
    renderPoints('• Sort letters\n• File'),
  );
});

test('createExcerpt truncates the first line between code points', () => {
  expect(createExcerpt('First\nSecond')).toBe('First');
  expect(createExcerpt(`a${'📷'.repeat(200)}`)).toMatch(/^a📷+…$/u);
});
