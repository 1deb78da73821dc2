import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface PreviewServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Bundles the preview, which then loads faster than from `npm run dev`, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(join(tmpdir(), 'nonet-preview-'));
  const config = {
    configFile: join(__dirname, 'vite.config.mts'),
    logLevel: 'error' as const,
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0],
    async stopServer() {
      await server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
