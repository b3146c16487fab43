import { css } from './html';

export const CLASSIC_TEMPLATE = {
  margins: { top: 42, right: 42, bottom: 46, left: 54 },
  tableFontSize: 9.5,
  omittedColumns: ['quantity', 'unit'],
  photoSize: { minWidth: 176, minHeight: 138 },
  pageNumberFont: 'Times-Roman',
  styles: css`
    body {
      --rule: 1px solid #000;
      --tint: rgba(0, 0, 0, 0.045);
      --cell-padding: 3pt;
      --heading-height: 27px;
      --band-height: 24px;
      font-family: 'Times New Roman', 'Noto Serif', serif;
      font-size: 10pt;
      line-height: 1.22;
    }
    h1 {
      margin-bottom: 10pt;
      font-size: 14pt;
      text-align: center;
    }
    h1:first-child {
      padding-bottom: 6pt;
      border-bottom: 3pt double #000;
    }
    .profile {
      margin-bottom: 10pt;
      row-gap: 1.5pt;
    }
    dt {
      display: flex;
      justify-content: space-between;
    }
    dt:not(.blank)::after {
      content: ':';
      padding: 0 0.4em 0 0.8em;
    }
    .profile > dd:nth-of-type(odd) {
      padding-right: 1.2em;
    }
    .headings {
      background: #e4e4e4;
    }
    .recap {
      --cell-padding: 1.5pt;
      --heading-height: 22px;
    }
  `,
};
