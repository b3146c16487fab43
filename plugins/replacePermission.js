/** Declares permission `name` in `manifest`, overriding every manifest of a lower priority. */
function replacePermission(manifest, name, attributes = {}) {
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== name),
    { $: { 'android:name': name, ...attributes, 'tools:node': 'replace' } },
  ];
}

module.exports = { replacePermission };
