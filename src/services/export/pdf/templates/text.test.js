import { html } from './html';
import { createPoints } from './text';
import { createExcerpt } from '../../documentText';

test('html escapes text once, also in arrays and nested templates', () => {
  const nested = html`<b>${'&amp;'}</b>`;

  expect(html`<p title="${`"'`}">${['<i>', nested, 0, false, null]}</p>`.text).toBe(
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
])('createPoints(%j) adds %i bullets', (text, bulletCount) => {
  expect(createPoints(text).filter(({ className }) => className === 'point')).toHaveLength(
    bulletCount,
  );
});

test('a list pasted from Word prints like a typed one', () => {
  expect(createPoints('\uf0b7\tSort\u00a0 letters\r\n\uf0a7\tFile')).toEqual(
    createPoints('• Sort letters\n• File'),
  );
});

test('createExcerpt joins lines, and truncates between words or code points', () => {
  expect(createExcerpt('First\nSecond', 20)).toBe('First Second');
  expect(createExcerpt('First Second Third', 15)).toBe('First Second…');
  expect(createExcerpt(`a${'📷'.repeat(200)}`, 20)).toBe(`a${'📷'.repeat(19)}…`);
});
