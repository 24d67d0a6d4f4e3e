/** Builds the pairing videos and the success chime into assets/. Requires ffmpeg and Chromium. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { chromium } from '@playwright/test';

import { findChromium } from '../dev/chromium.js';
import { VIDEO_TIMELINES } from '../src/screens/pairing/videoTimelines.js';
import { FRAME } from './animation.js';
import { drawFrame } from './drawings/frame.js';
import { drawPairingModeScene } from './pairingModeScene.js';
import { drawWifiHelpScene } from './wifiHelpScene.js';

const FRAME_RATE = 30;
const PIXEL_RATIO = 3;
const FONT_MODULE = '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf';
const CHIME_FREQUENCIES_HZ = [523.25, 659.25, 783.99, 1046.5];
const CHIME_NOTE_INTERVAL_SECONDS = 0.09;

const VIDEOS = [
  {
    ...VIDEO_TIMELINES.pairingMode,
    drawScene: drawPairingModeScene,
    outputPath: 'assets/videos/pairing-mode.mp4',
  },
  {
    ...VIDEO_TIMELINES.wifiHelp,
    drawScene: drawWifiHelpScene,
    outputPath: 'assets/videos/wifi-help.mp4',
  },
];

async function runFfmpeg(argumentGroups, input = []) {
  const ffmpeg = spawn('ffmpeg', ['-y', '-loglevel', 'error', ...argumentGroups.flat()], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(input, ffmpeg.stdin)]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode}`);
  }
}

async function openRenderPage(browser) {
  const font = await readFile(new URL(import.meta.resolve(FONT_MODULE)), 'base64');
  const page = await browser.newPage({ viewport: FRAME, deviceScaleFactor: PIXEL_RATIO });
  await page.setContent(`<style>
    @font-face { font-family: Manrope; src: url(data:font/ttf;base64,${font}); }
    svg { position: fixed; inset: 0; }
  </style>`);
  await page.evaluate('document.fonts.load("16px Manrope")');
  return page;
}

async function* renderFrames(page, { durationSeconds, drawScene }) {
  for (let frameIndex = 0; frameIndex < durationSeconds * FRAME_RATE; frameIndex += 1) {
    const svg = drawFrame(frameIndex / FRAME_RATE, durationSeconds, drawScene);
    await page.locator('body').evaluate((body, markup) => {
      body.innerHTML = markup;
    }, svg);
    yield await page.screenshot();
  }
}

function encodeVideo(frames, outputPath) {
  return runFfmpeg(
    [
      ['-f', 'image2pipe', '-framerate', FRAME_RATE, '-i', '-'],
      ['-vf', 'scale=out_color_matrix=bt709', '-pix_fmt', 'yuv420p'],
      // The sRGB transfer tag makes the video's background match the card around it.
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
      ['-c:v', 'libx264', '-crf', 21, '-tune', 'animation', '-movflags', '+faststart'],
      [outputPath],
    ],
    frames,
  );
}

function synthesizeChime(outputPath) {
  const notes = CHIME_FREQUENCIES_HZ.map((frequencyHz, index) => {
    const elapsed = `max(t-${index * CHIME_NOTE_INTERVAL_SECONDS},0)`;
    const envelope = `(1-exp(-300*${elapsed}))*exp(-5*${elapsed})`;
    const phase = `2*PI*${frequencyHz}*${elapsed}`;
    return `0.2*${envelope}*(sin(${phase})+0.2*sin(2*${phase}))`;
  });
  return runFfmpeg([
    ['-f', 'lavfi', '-i', `aevalsrc='${notes.join('+')}':duration=1.5`],
    ['-b:a', '96k', outputPath],
  ]);
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await openRenderPage(browser);
  for (const video of VIDEOS) {
    await encodeVideo(renderFrames(page, video), video.outputPath);
  }
} finally {
  await browser.close();
}
await synthesizeChime('assets/sounds/success.mp3');
