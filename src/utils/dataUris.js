export const createJpegDataUri = (base64) => `data:image/jpeg;base64,${base64}`;
