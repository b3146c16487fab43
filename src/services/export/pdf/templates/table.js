import { css } from './html';

export const TABLE_TEMPLATE = {
  isContinuous: true,
  margins: { top: 40, right: 34, bottom: 46, left: 42 },
  columnWidths: {
    number: 5,
    time: 12,
    description: 21,
    implementation: 26.5,
    output: 15,
    quantity: 9.5,
    unit: 11,
  },
  pageNumberFont: 'Helvetica',
  styles: css`
    body {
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
      border: solid #667085;
      border-width: 0.75pt 0 0 0.75pt;
    }
    .profile dl {
      display: flex;
      flex-direction: column;
    }
    .profile .field:last-child {
      flex-grow: 1;
    }
    .profile dt,
    .profile dd {
      padding: 3pt 5pt;
      border: solid #667085;
      border-width: 0 0.75pt 0.75pt 0;
    }
    .profile dt {
      width: 27%;
      background: #eef2f7;
      font-weight: bold;
    }
    .profile dl:last-child dt {
      width: 35%;
    }
    .grid th,
    .grid td {
      padding: 3pt 4pt;
      border: 0.75pt solid #667085;
    }
    .grid th {
      padding: 5pt 2pt;
      background: #c9d7ea;
    }
    .day,
    .total {
      background: #eef2f7;
    }
    td.quantity {
      text-align: right;
    }
    figure {
      padding: 4pt;
      border: 0.75pt solid #667085;
    }
    img {
      height: 145pt;
    }
    .evidence figure {
      padding: 0;
      border: 0;
    }
    .evidence img {
      height: 120pt;
    }
    .signatures {
      font-size: 9.5pt;
    }
  `,
};
