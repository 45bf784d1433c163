import { readFileSync } from 'node:fs';

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

export const LICENSES_URL = new URL(
  '../../app/src/views/navigation/screens/information/dependencyLicenses.json',
  import.meta.url,
);

/** Maps each direct dependency of the shipped app to its SPDX licence. */
export const readDependencyLicenses = (): Record<string, string> => {
  const { packages } = JSON.parse(
    readFileSync(new URL('../../package-lock.json', import.meta.url), 'utf8'),
  ) as {
    packages: Record<string, LockedPackage>;
  };
  const entries = ['app', 'core'].flatMap(workspace =>
    Object.keys(packages[workspace]?.dependencies ?? {})
      .filter(name => !name.startsWith('@sonnensoll/'))
      .map((name): [string, string] => {
        const locked =
          packages[`${workspace}/node_modules/${name}`] ??
          packages[`node_modules/${name}`];
        if (!locked?.license) {
          throw new Error(`package-lock.json names no license for "${name}"`);
        }
        return [name, locked.license];
      }),
  );
  return Object.fromEntries(
    entries.sort(([first], [second]) => first.localeCompare(second)),
  );
};
