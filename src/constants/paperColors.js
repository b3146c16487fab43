/** The colors of a printed page, which are the same in both themes. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  text: '#202124',
  faintText: '#9AA0A6',
  ink: '#14286E',
  accent: '#17365D',
  accentTint: '#C9D7EA',
  tint: '#E4E4E4',
};
