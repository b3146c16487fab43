/** Shares one resource that is opened on first use. A failed `openResource` is retried on the next. */
function createLazyResource({ openResource, closeResource }) {
  let resourcePromise = null;

  function getResource() {
    resourcePromise ??= openResource().catch((error) => {
      resourcePromise = null;
      throw error;
    });
    return resourcePromise;
  }

  async function releaseResource() {
    const releasedPromise = resourcePromise;
    resourcePromise = null;
    if (releasedPromise) {
      await closeResource(await releasedPromise);
    }
  }

  return { getResource, releaseResource };
}

module.exports = { createLazyResource };
