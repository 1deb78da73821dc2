const ASSET_URL_LOADERS = import.meta.glob<string>(
  '../../assets/**/*.{json,zip}',
  {
    query: '?url',
    import: 'default',
  },
);

/** The `AssetReader` for the browser. */
export async function readAssetFromServer(
  assetPath: string,
): Promise<Uint8Array> {
  const response = await fetch(
    await ASSET_URL_LOADERS[`../../assets/${assetPath}`](),
  );
  return new Uint8Array(await response.arrayBuffer());
}
