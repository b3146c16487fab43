import { css } from './html';

export const COMPACT_TEMPLATE = {
  isContinuous: true,
  margins: { top: 30, right: 30, bottom: 42, left: 40 },
  columnWidths: { time: 10.5, description: 30, implementation: 34.5, output: 25 },
  pageNumberFont: 'Helvetica',
  styles: css`
    body {
      font-family: Helvetica, Arial, Roboto, sans-serif;
      font-size: 8pt;
      line-height: 1.22;
    }
    h1 {
      margin-bottom: 4pt;
      font-size: 11pt;
    }
    .profile {
      margin-bottom: 6pt;
    }
    .profile dl {
      padding-right: 2%;
    }
    .profile dt {
      width: 21%;
      color: #444;
    }
    .profile dl:last-child dt {
      width: 29%;
    }
    .grid th,
    .grid td {
      padding: 1.5pt 4pt 1.5pt 0;
    }
    .grid th {
      border-top: 0.75pt solid #000;
      border-bottom: 0.75pt solid #000;
      text-align: left;
    }
    .grid .day td {
      padding-top: 3pt;
      border-top: 0.75pt solid #999;
    }
    .grid .total td {
      border-top: 0.75pt solid #000;
    }
    .detail {
      display: none;
    }
    .output p {
      display: inline-block;
      max-width: 100%;
      padding-right: 0.3em;
      vertical-align: top;
    }
    figure {
      display: flex;
      align-items: flex-end;
      text-align: left;
    }
    img {
      flex: none;
      width: auto;
      max-width: 55%;
      height: 84pt;
    }
    figcaption {
      min-width: 0;
      padding: 0 0 0 5pt;
      font-size: 7.5pt;
    }
  `,
};
