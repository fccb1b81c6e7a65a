const MAX_BUNDLE_BYTES = 4_000_000;

// Metro bundles an import from dev/ without a warning. Source map paths start at the repository root.
const DEV_SOURCE_PREFIX = '/dev/';

/** One message for each rule that a release bundle breaks. `sources` comes from its source map. */
export function listBundleViolations({ platform, byteCount, sources }) {
  const violations = sources
    .filter((source) => source.startsWith(DEV_SOURCE_PREFIX))
    .map((source) => `contains ${source}`);
  // If Metro changed its path format, the check above would pass for any bundle.
  if (!sources.includes('/mobile/index.js')) violations.push('has no source named /mobile/index.js');
  if (byteCount > MAX_BUNDLE_BYTES)
    violations.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  return violations.map((violation) => `The ${platform} bundle ${violation}.`);
}
