import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build, type BuildOptions } from 'esbuild';

const OUTPUT_PATH = path.join(__dirname, '../assets/generated/pdf-viewer.html');
const CMAP_DIRECTORY = path.join(path.dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');
/** The PDF standard predefines no UTF-8 or UTF-32 map, and those are 0.5 of the 1.2 MB. */
const BUNDLED_CMAP_NAME = /^(?!.*UTF(8|32)).*\.bcmap$/;

async function bundleFile(entryPoint: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    // The oldest WebViews that the legacy build of pdf.js supports.
    target: ['chrome103', 'safari16.4'],
    loader: { '.gif': 'empty', '.pfb': 'binary', '.svg': 'dataurl' },
    ...options,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Allows `script`, its worker and local reads. WebAssembly decodes JPEG 2000 images. */
function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src file: blob: data:',
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data:',
  ].join('; ');
}

/** Data blocks, which the WebView neither compiles nor decodes until a document needs one. */
async function createCMapElements(): Promise<string> {
  const fileNames = (await readdir(CMAP_DIRECTORY)).filter((name) => BUNDLED_CMAP_NAME.test(name));
  const elements = fileNames.map(async (fileName) => {
    const base64 = await readFile(path.join(CMAP_DIRECTORY, fileName), 'base64');
    return `<script type="text/plain" id="${fileName}">${base64}</script>`;
  });
  return (await Promise.all(elements)).join('');
}

async function buildViewerPage(): Promise<void> {
  const worker = await bundleFile('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const workerUrl = `data:application/gzip;base64,${gzipSync(worker).toString('base64')}`;
  const script = await bundleFile('./main.ts', {
    format: 'esm',
    define: { COMPRESSED_WORKER_URL: JSON.stringify(workerUrl) },
  });
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>PDF</title>
<style>${await bundleFile('./viewer.css')}</style>
</head>
<body>
<div id="container"><div class="pdfViewer"></div></div>
${await createCMapElements()}
<script type="module">${script}</script>
</body>
</html>
`;
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, html);
}

void buildViewerPage();
