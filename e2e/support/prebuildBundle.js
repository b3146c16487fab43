async function fetchText(url) {
  const response = await fetch(url);
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}: ${text}`);
  }
  return text;
}

/** Builds the bundle once, so that no test's timeout includes it and a build error fails early. */
export default async function prebuildBundle({ projects }) {
  const { baseURL } = projects[0].use;
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchText(baseURL));
  await fetchText(new URL(bundlePath, baseURL));
}
