// Scenes fill a square of SCENE_SIZE units. A photo crops an eighth from two opposite edges.
export const SCENE_SIZE = 100;

const WALL_COLORS = ['#e8e2d4', '#dce7ea', '#e3e8d8', '#efe4dc', '#e2e2ec'];
const ACCENT_COLORS = ['#a9864f', '#2f5d8a', '#3f7d5c', '#a8473d', '#d9a441', '#5c5470', '#2d8a93'];
const SKIN_COLORS = ['#d9a77c', '#b98157', '#e6bd98'];
const DARK_COLOR = '#2b2b30';
const PAPER_COLOR = '#fbfaf6';
const WOOD_COLOR = '#96683f';
const DARK_WOOD_COLOR = '#6f4b2c';

const selectColor = (colors, seed) => colors[seed % colors.length];

function drawBox(context, color, x, y, width, height, radius = 0.4) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function drawRoom(context, seed) {
  drawBox(context, selectColor(WALL_COLORS, seed), 0, 0, 100, 72, 0);
  drawBox(context, '#b9b2a6', 0, 72, 100, 28, 0);
}

function drawPerson(context, seed, centerX, top) {
  const skinColor = selectColor(SKIN_COLORS, seed);
  drawBox(context, selectColor(ACCENT_COLORS, seed), centerX - 7, top + 10, 14, 20, [5, 5, 1, 1]);
  drawBox(context, DARK_COLOR, centerX - 4.5, top - 1, 9, 9, 4.5);
  drawBox(context, skinColor, centerX - 3.7, top + 1.5, 7.4, 9, 3.7);
  drawBox(context, DARK_COLOR, centerX - 1.9, top + 5, 0.8, 0.8);
  drawBox(context, DARK_COLOR, centerX + 1.1, top + 5, 0.8, 0.8);
  drawBox(context, PAPER_COLOR, centerX + 2, top + 15, 3, 1.6);
}

function drawTable(context) {
  drawBox(context, DARK_WOOD_COLOR, 18, 68, 64, 15);
  drawBox(context, WOOD_COLOR, 14, 64, 72, 6, 1.5);
}

function drawChart(context, seed, x, y, width, height) {
  drawBox(context, DARK_COLOR, x - 1, y - 1, width + 2, height + 2, 1);
  drawBox(context, PAPER_COLOR, x, y, width, height);
  const barWidth = width / 11;
  for (let barIndex = 0; barIndex < 5; barIndex += 1) {
    const barHeight = (height * (2 + ((seed + barIndex * 3) % 7))) / 11;
    const barX = x + barWidth * (1 + barIndex * 2);
    const color = selectColor(ACCENT_COLORS, seed + barIndex);
    drawBox(context, color, barX, y + height * 0.9 - barHeight, barWidth, barHeight);
  }
}

export function drawMeetingScene(context, seed) {
  drawRoom(context, seed);
  drawChart(context, seed, 30, 17, 40, 20);
  [24, 41, 59, 76].forEach((x, index) => drawPerson(context, seed + index, x, 43));
  drawTable(context);
  [20, 37, 55, 72].forEach((x) => drawBox(context, PAPER_COLOR, x, 65, 8, 3));
}

export function drawDeskScene(context, seed) {
  drawRoom(context, seed);
  drawBox(context, PAPER_COLOR, 49, 16, 33, 23);
  [50.5, 66].forEach((x) => drawBox(context, '#a9d3ec', x, 17.5, 14.5, 20));
  drawPerson(context, seed, 38, 40);
  drawTable(context);
  drawBox(context, DARK_COLOR, 60, 58, 4, 7);
  drawChart(context, seed, 52, 46, 20, 13);
  for (let folderIndex = 0; folderIndex < 3 + (seed % 5); folderIndex += 1) {
    const color = selectColor(ACCENT_COLORS, seed + folderIndex);
    drawBox(context, color, 17 + (folderIndex % 2), 64 - folderIndex * 1.8, 11, 1.6);
  }
  drawBox(context, PAPER_COLOR, 77, 61, 4, 5, 1);
}

export function drawArchiveScene(context, seed) {
  drawRoom(context, seed);
  drawBox(context, DARK_WOOD_COLOR, 15, 17, 50, 62);
  for (let shelfIndex = 0; shelfIndex < 4; shelfIndex += 1) {
    const y = 20 + shelfIndex * 14.5;
    for (let binderIndex = 0; binderIndex < 10 - ((seed + shelfIndex) % 3); binderIndex += 1) {
      const x = 17 + binderIndex * 4.6;
      const color = selectColor(ACCENT_COLORS, seed + shelfIndex * 2 + (binderIndex >> 2));
      drawBox(context, color, x, y, 4.2, 11.5);
      drawBox(context, PAPER_COLOR, x + 0.9, y + 1.5, 2.4, 4.5);
    }
    drawBox(context, WOOD_COLOR, 15, y + 11.5, 50, 1.6);
  }
  [71, 76.5].forEach((x) => drawBox(context, DARK_COLOR, x, 62, 4.5, 21));
  drawPerson(context, seed, 76, 34);
  drawBox(context, '#c9a46c', 68, 54, 16, 10);
  drawBox(context, PAPER_COLOR, 73, 57, 6, 3);
}
