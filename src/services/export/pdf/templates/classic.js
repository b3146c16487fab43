import { css } from './html';

export const CLASSIC_TEMPLATE = {
  isContinuous: false,
  margins: { top: 42, right: 42, bottom: 46, left: 54 },
  columnWidths: { number: 5.5, time: 13.5, description: 26, implementation: 35, output: 20 },
  pageNumberFont: 'Times-Roman',
  styles: css`
    body {
      font-family: 'Times New Roman', 'Noto Serif', serif;
      font-size: 10pt;
      line-height: 1.22;
    }
    h1 {
      margin-bottom: 9pt;
      padding-bottom: 6pt;
      border-bottom: 3pt double #000;
      font-size: 14pt;
      text-align: center;
    }
    .profile {
      margin-bottom: 9pt;
    }
    .profile dl:first-child {
      width: 52%;
      padding-right: 2%;
    }
    .profile dl:last-child {
      width: 48%;
    }
    .field {
      padding: 0.75pt 0;
    }
    dt {
      display: flex;
      justify-content: space-between;
      width: 7em;
    }
    dl:last-child dt {
      width: 9em;
    }
    dt::after {
      content: ':';

      padding-right: 0.4em;
    }
    .grid th,
    .grid td {
      padding: 3pt 4pt;
      border: 0.75pt solid #000;
      font-size: 9.5pt;
    }
    .grid th {
      border-bottom-width: 1.5pt;
    }
    .time {
      text-align: center;
    }
    figure {
      padding: 4pt;
      border: 0.75pt solid #000;
    }
    img {
      height: 145pt;
    }
  `,
};
