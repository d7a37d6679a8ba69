const SLOW_DELAY_MS = 20000;
const PAGE_METHOD_NAMES = ['fetchThreadPage', 'fetchNewsPage', 'fetchLearningPage'];

/** Wraps `backend` so that the Community tab's lists follow `communityMode` of `settings`. */
export function withCommunityModes(backend, settings) {
  async function fetchPage(methodName, cursor) {
    const { communityMode } = settings.getState();
    if (communityMode === 'empty') return { items: [], nextCursor: null };
    if (communityMode === 'failing')
      throw Object.assign(new Error('communityMode is failing'), { code: 'unavailable' });
    if (communityMode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return backend.community[methodName](cursor);
  }

  const pageMethods = Object.fromEntries(
    PAGE_METHOD_NAMES.map((name) => [name, (cursor) => fetchPage(name, cursor)]),
  );
  // Not a copy, because `backend` replaces its clients when Firestore fails.
  return Object.create(backend, {
    community: { get: () => ({ ...backend.community, ...pageMethods }) },
  });
}
