import { exportPreviewBundle } from '../../dev/testing/previewBundle.js';

/** Set REUSE_PREVIEW_BUNDLE=1 to skip the build while only tests change. */
export default async function prepareBundle() {
  if (!process.env.REUSE_PREVIEW_BUNDLE) await exportPreviewBundle();
}
