import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { crossOriginResourcePolicy } from 'helmet';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/be-vietnam-pro/package.json'),
);
const FONT_WEIGHTS = ['400Regular', '700Bold', '800ExtraBold'];

export function createPageAssetRouter(): Router {
  const router = Router();
  // Webmail shows the logo from its own origin.
  router.use(crossOriginResourcePolicy({ policy: 'cross-origin' }));
  router.use(express.static(PUBLIC_DIRECTORY));
  for (const weight of FONT_WEIGHTS) {
    router.use('/fonts', express.static(join(FONT_PACKAGE_DIRECTORY, weight), { maxAge: '30d' }));
  }
  return router;
}
