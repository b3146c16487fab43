import { css } from './html';

// WebKit prints a CSS pixel about 7% larger than Chromium does, so widths are percentages and
// nothing is as high as the page. No element ends with a margin, which could add a blank page.
export const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    /* The page margin clips a border at the edge of the content area. */
    padding: 0 2px;
    color: #000;
    overflow-wrap: break-word;
    font-variant-ligatures: no-common-ligatures;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
  }
  td {
    vertical-align: top;
  }
  li {
    margin-inline-start: 1.1em;
  }
  h2 {
    padding: 1em 0 0.3em;
    font-size: 1.05em;
  }

  .new-page {
    page-break-before: always;
  }
  .keep-together {
    page-break-inside: avoid;
  }
  .keep-with-next {
    page-break-after: avoid;
  }
  .keep-with-previous {
    page-break-before: avoid;
  }

  .profile,
  .field {
    display: flex;
  }
  .profile dl {
    width: 50%;
  }
  dt {
    flex: none;
  }
  dd {
    flex: 1;
    min-width: 0;
  }
  .differences {
    display: flex;
    flex-wrap: wrap;
    font-weight: normal;
  }
  .differences .field {
    max-width: 100%;
    padding-right: 1.2em;
  }
  .differences dt::after {
    content: ':';
    padding-right: 0.3em;
  }

  .total,
  .day {
    font-weight: bold;
  }
  .total-line {
    display: flex;
    justify-content: space-between;
  }
  .time p:first-child {
    white-space: nowrap;
  }
  .detail {
    color: #444;
    font-size: 0.9em;
  }
  .empty {
    font-style: italic;
  }
  .grid .number,
  .grid .blockCount,
  .grid .duration {
    text-align: center;
  }
  .recap tr:not(.footer) td {
    padding-top: 2.25pt;
    padding-bottom: 2.25pt;
  }
  .recap.dense tr:not(.footer) td {
    padding-top: 0.75pt;
    padding-bottom: 0.75pt;
    font-size: 8.5pt;
    line-height: 1.2;
  }

  /* An inline box is never split across pages, even inside a table row in WebKit. */
  .photos,
  .signatures {
    display: inline-flex;
    width: 100%;
    vertical-align: top;
  }
  .photos {
    justify-content: space-between;
    padding: 3pt 0;
  }
  figure {
    width: 49.2%;
    text-align: center;
  }
  img {
    display: block;
    width: 100%;
    object-fit: contain;
  }
  figcaption {
    padding-top: 3pt;
    font-size: 0.88em;
  }
  .files {
    padding: 1pt 0;
  }

  .grid .footer td {
    padding: 0;
    border: 0;
    font-size: inherit;
  }
  .signatures {
    flex-wrap: wrap;
    padding-top: 1.4em;
    text-align: center;
  }
  .signatures div {
    width: 50%;
    padding: 0 4%;
  }
  .signatures .signatory {
    padding-top: 4.4em;
  }
  .name {
    font-weight: bold;
    text-decoration: underline;
  }
`;
