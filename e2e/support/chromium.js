import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** `cameraImagePath` is a JPEG with the extension .mjpeg, which the camera then shows. */
export function getLaunchOptions({ cameraImagePath }) {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [
      // Emulating a GPU costs more CPU time than drawing in software.
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraImagePath}`,
    ],
  };
}
