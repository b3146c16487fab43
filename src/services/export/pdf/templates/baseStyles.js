import { css } from './html';

// WebKit prints a CSS pixel about 7% larger than Chromium does, so widths are percentages and
// nothing is as high as the page. No section ends with a margin, which could add a blank page.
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
  section + section {
    page-break-before: always;
  }
  h2 {
    padding: 1em 0 0.35em;
    font-size: 1.05em;
  }

  .letterhead {
    display: flex;
    align-items: center;
    margin-bottom: 10pt;
    padding-bottom: 5pt;
    border-bottom: 3pt double #000;
    text-align: center;
  }
  .letterhead > div {
    flex: 1;
    min-width: 0;
  }
  .with-logo > div {
    padding: 0 10% 0 1.5%;
  }
  .office-name {
    font-size: 13pt;
    font-weight: bold;
    line-height: 1.18;
  }
  .office-address {
    font-size: 9pt;
  }
  .letterhead-image {
    margin-bottom: 10pt;
  }

  .profile {
    display: grid;
    grid-template-columns: max-content auto max-content auto;
  }
  dt {
    max-width: 11.5em;
    overflow-wrap: anywhere;
  }
  dd {
    min-width: 12.5em;
    overflow-wrap: anywhere;
  }
  .wide {
    display: contents;
  }
  .wide dd {
    grid-column: span 3;
  }
  .summary h2 {
    padding-top: 0;
  }
  .summary div + div {
    padding-top: 0.9em;
  }
  .summary p + p {
    padding-top: 0.25em;
  }
  .remark {
    padding-top: 0.3em;
    font-size: 0.9em;
  }

  img {
    display: block;
    flex: none;
    margin: auto;
  }
  .photos {
    display: flex;
    justify-content: space-between;
    padding: 3pt 0;
  }
  figure {
    display: flex;
    flex-direction: column;
    width: 49.3%;
    padding: 4pt;
    border: var(--rule);
    text-align: center;
  }
  figure.full-width {
    width: 100%;
  }
  figure.page,
  .wide-row figure {
    padding: 0;
    border: 0;
  }
  figcaption {
    padding-top: 3pt;
    font-size: 0.88em;
  }
  .files p {
    padding: 1pt 0;
  }

  .signatures {
    display: grid;
    grid-template-columns: 50% 50%;
    padding-top: 1.5em;
    text-align: center;
  }
  .signatures > div {
    padding: 0 6%;
  }
  .captions {
    align-self: end;
  }
  .ink {
    height: 52pt;
  }
  .ink svg {
    display: block;
    width: 160pt;
    height: 50pt;
    margin: 1pt auto;
    fill: none;

    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .name {
    font-weight: bold;
    text-decoration: underline;
  }
`;
