import { css } from './html';

export const TABLE_TEMPLATE = {
  margins: { top: 40, right: 34, bottom: 46, left: 42 },
  tableFontSize: 8.5,
  omittedColumns: [],
  photoSize: { minWidth: 176, minHeight: 138 },
  pageNumberFont: 'Helvetica',
  styles: css`
    body {
      --rule: 1px solid #667085;
      --tint: rgba(30, 80, 150, 0.075);
      --cell-padding: 3pt;
      --heading-height: 28px;
      --band-height: 23px;
      font-family: Helvetica, Arial, Roboto, sans-serif;
      font-size: 8.5pt;
      line-height: 1.28;
    }
    h1 {
      margin-bottom: 10pt;
      padding-left: 8pt;
      border-left: 5pt solid #17365d;
      color: #17365d;
      font-size: 16pt;
    }
    h2 {
      color: #17365d;
      font-size: 10.5pt;
    }
    .profile {
      margin-bottom: 10pt;
      border-top: var(--rule);
      border-left: var(--rule);
    }
    dt,
    dd {
      padding: 3pt 5pt;
      border-right: var(--rule);
      border-bottom: var(--rule);
    }
    dt {
      background: var(--tint);
      font-weight: bold;
    }
    .headings {
      background: #c9d7ea;
    }
    .recap {
      --cell-padding: 2pt;
      --heading-height: 23px;
    }
    .summary,
    .signatures {
      font-size: 9.5pt;
    }
  `,
};
