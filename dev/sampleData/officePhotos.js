import { drawArchiveScene, drawDeskScene, drawMeetingScene, SCENE_SIZE } from './officeScenes';
import { drawJpeg } from '../adapters/canvasJpeg';

const LONG_EDGE_PX = 1024;
const SHORT_EDGE_PX = 768;

function selectScene(description) {
  if (/meeting|briefing/i.test(description)) {
    return drawMeetingScene;
  }
  return /archiv|records/i.test(description) ? drawArchiveScene : drawDeskScene;
}

/** Returns the JPEG bytes of a scene that suits `description`. Every third `seed` is portrait. */
export function createOfficePhoto({ seed, description }) {
  const [width, height] =
    seed % 3 === 1 ? [SHORT_EDGE_PX, LONG_EDGE_PX] : [LONG_EDGE_PX, SHORT_EDGE_PX];

  return drawJpeg({ width, height, quality: 0.85 }, (context) => {
    context.translate((width - LONG_EDGE_PX) / 2, (height - LONG_EDGE_PX) / 2);
    context.scale(LONG_EDGE_PX / SCENE_SIZE, LONG_EDGE_PX / SCENE_SIZE);
    selectScene(description)(context, seed);

    // The number makes every file distinct; a PDF stores identical images only once.
    context.resetTransform();
    context.fillStyle = 'black';
    context.font = '20px sans-serif';
    context.fillText(`Photo ${seed + 1}`, 16, height - 14);
  });
}
