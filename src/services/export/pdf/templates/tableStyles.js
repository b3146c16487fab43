import { css } from './html';

// pagedTable.js explains `.group`. Its repeated rows have whole-pixel heights, because the negative
// margin must equal their sum. A template sets the custom properties.
export const TABLE_STYLES = css`
  .unbreakable {
    break-inside: avoid;
  }
  /* Outside an inline box, WebKit keeps the gap of a page break in content that has since moved. */
  .unbreakable > div {
    display: inline-block;
    width: 100%;
    vertical-align: top;
  }
  .group {
    /* The outer rules stay clear of the clipping edges. */
    margin: 0 -2px;
    padding: 0 2px;
    overflow: hidden;
  }
  /* Without a box before the content, an engine moves the clipping parent to the next page too. */
  .group::before {
    content: '';
    display: table;
  }
  .group > .unbreakable {
    margin-top: calc(
      0px - var(--heading-height) - var(--hidden-band, 0px) - var(--hidden-padding, 0px)
    );
  }
  .with-band {
    --hidden-band: var(--band-height);
  }
  /* A later segment of a row shows its top padding only at the top of a page. */
  .later-segment {
    --hidden-padding: var(--cell-padding);
  }

  .row,
  .band,
  .wide-row {
    border-left: var(--rule);
    border-bottom: var(--rule);
    font-size: var(--font-size);
  }
  .row {
    display: grid;
    grid-template-columns: var(--columns);
  }
  .row > *,
  .band,
  .wide-row {
    padding: var(--cell-padding) 0.42em;
    border-right: var(--rule);
  }
  .open-bottom {
    border-bottom: 0;
  }
  .open-bottom > * {
    padding-bottom: 0;
  }

  .headings {
    height: var(--heading-height);
    border-top: var(--rule);
    font-weight: bold;
    line-height: calc(var(--heading-height) - 2px);
    white-space: nowrap;
  }
  .headings > p {
    padding: 0;
    text-align: center;
  }
  .band {
    display: flex;
    justify-content: space-between;
    gap: 2em;
  }
  .band > :first-child {
    flex: none;
  }
  .band > :last-child {
    min-width: 0;
    text-align: right;
  }
  .band.repeated {
    display: block;
    height: var(--band-height);
    padding-block: 0;
    line-height: calc(var(--band-height) - 1px);
  }
  .absence > :last-child,
  .category {
    font-style: italic;
  }
  /* An opaque tint would cover the rule above it in a viewer that rounds to pixels. */
  .band,
  .subtotal {
    background: var(--tint);
    font-weight: bold;
  }

  .number,
  .time,
  .evidence,
  .blockCount,
  .duration,
  .attendance .row {
    text-align: center;
  }
  .duration + .date {
    margin-left: 3px;
    border-left: var(--rule);
  }
  .quantity {
    text-align: right;
  }
  .number,
  .time,
  .quantity,
  .blockCount,
  .duration {
    white-space: nowrap;
  }
  p.detail {
    color: #444;
    font-size: 0.9em;
    font-weight: normal;
  }
  .point,
  .indented {
    padding-inline-start: 0.9em;
  }
  .point::before {
    content: '•';
    display: inline-block;
    width: 0.9em;
    margin-inline-start: -0.9em;
  }
`;
