import { css } from './html';

export const COMPACT_TEMPLATE = {
  isDense: true,
  margins: { top: 30, right: 30, bottom: 42, left: 40 },
  tableFontSize: 8,
  omittedColumns: ['number', 'quantity', 'unit'],
  photoSize: { minWidth: 90, minHeight: 84 },
  pageNumberFont: 'Helvetica',
  styles: css`
    body {
      --rule: 0 none;
      --tint: rgba(0, 0, 0, 0.065);
      --cell-padding: 1.5pt;
      --heading-height: 22px;
      --band-height: 19px;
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
      column-gap: 1em;
    }
    dt {
      color: #444;
    }
    /* The margins keep a hidden rule or tint from touching the edge that clips it. */
    .headings {
      height: calc(var(--heading-height) - 2px);
      margin-bottom: 2px;
      border-block: 1px solid #000;
      line-height: calc(var(--heading-height) - 4px);
    }
    .band.repeated {
      height: calc(var(--band-height) - 2px);
      margin-bottom: 2px;
    }
    .headings > p {
      padding: 0 0.42em;
    }
    .headings > :is(.description, .implementation, .output, .date, .task, .totalOutput),
    .row > .time {
      text-align: left;
    }
    .recap .row:not(.headings) {
      border-bottom: 1px solid #ddd;
    }
    figure {
      padding: 0;
    }
    .photo {
      flex-direction: row;
      align-items: flex-end;
      text-align: left;
    }
    .photo img {
      max-width: 48%;
      margin: 0 5pt 0 0;
    }
    .photo b {
      display: block;
    }
    .photo b + span {
      display: none;
    }
    figcaption {
      min-width: 0;
      font-size: 7.5pt;
    }
  `,
};
