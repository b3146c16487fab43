import { findUprightRotation } from './orientation';
import { createRecognition, layOutColumn } from '../../../testing/fixtures/textLayouts';

const createTextRecognition = (text) => ({ blocks: [{ lines: [{ text }] }] });

// Each second text is Tesseract's result for the first one, upside down.
test.each([
  ['Daftar hadir rapat guru', 'ninb yedel Jipey Jeyeq'],
  ['RUANG KEPALA SEKOLAH', 'HVTOMAS VIVddX ONVNI'],
  [
    'pak sy blm bs hadir krn msh di jln ok gpp, nnt sy kirim link zoom yg baru ya wkwk siap, tks bu https://s.id/rapat-24',
    "pz-redey/pr's/:isdny ng sy ‘dels 3mm eA nreq BA wooz ul wu As uu ‘ddb xo ull 1p ysw un aipey sq wig As ed",
  ],
  ['08:00 12.500.000 45% 2026-10-14', '¥1-01-9¢0C %S¥ 000°00S¢l 00-80'],
  [
    'Demikian surat tugas ini dibuat agar dilaksanakan dengan tanggung jawab.',
    '‘qemel Bunbbue) uebuap uexeuesye|ip Jebe rengip iu sebny jeins uepiwag',
  ],
])('selects the rotation that gives %j over %j', async (uprightText, invertedText) => {
  for (const uprightDegrees of [0, 180]) {
    const { rotationDegrees } = await findUprightRotation(async (degrees) =>
      createTextRecognition(degrees === uprightDegrees ? uprightText : invertedText),
    );
    expect(rotationDegrees).toBe(uprightDegrees);
  }
});

test.each([
  ['SDN 6', '9 NAS'],
  ['Quiz: Friday', 'Keprig zm'],
])(
  'keeps the upright %j although its inversion %j is more plausible',
  async (uprightText, invertedText) => {
    const { rotationDegrees } = await findUprightRotation(async (degrees) =>
      createTextRecognition(degrees === 0 ? uprightText : invertedText),
    );
    expect(rotationDegrees).toBe(0);
  },
);

test('takes the direction of single-word lines from their corner points', async () => {
  const blocks = layOutColumn(['Ahmad', 'Rina', 'Dewi'], { y: 60 });
  const { rotationDegrees } = await findUprightRotation(async (degrees) =>
    createRecognition(blocks, { skewDegrees: 183 + degrees, hasCornerPoints: true }),
  );
  expect(rotationDegrees).toBe(180);
});
